import { expect } from '@playwright/test';

import { test } from '../browser/support/fixtures';
import { createHospitalClient } from '../browser/support/hospital-client';
import {
  ADULT_FORM_VALUES,
  APPENDICITIS_SIGN,
  CORNAVIN_GEOLOCATION,
} from '../browser/support/test-data';

/** Writes `screenshots`, a list of PNG buffers, side by side to `outputPath`. */
async function writeMontage(browser, screenshots, outputPath) {
  const images = screenshots.map(
    (png) =>
      `<img src="data:image/png;base64,${png.toString('base64')}" style="border-radius: 24px">`
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-flex; gap: 24px; padding: 24px; background: #cbd5e1">${images.join('')}</main>`
  );
  await page.getByRole('main').screenshot({ path: outputPath });
  await page.close();
}

test.use(CORNAVIN_GEOLOCATION);

test('capture the README images', async ({ app, page, browser }) => {
  const hospital = createHospitalClient('hug-adult');
  const screenshots = [];
  async function captureWhenVisible(locator) {
    await expect(locator).toBeVisible();
    screenshots.push(await page.screenshot());
  }

  await hospital.putOccupancy({ waitMinutes: 15, patientsWaiting: 4, level: 'low' });
  await page.goto('/');
  await captureWhenVisible(app.getHeading('Balise'));
  await app.startCheck('Mal au ventre');
  await app.answerUntilVisible(app.getRadio(APPENDICITIS_SIGN));
  await captureWhenVisible(app.getRadio(APPENDICITIS_SIGN));
  await app.completeCheck([APPENDICITIS_SIGN, '6 sur 10']);
  await captureWhenVisible(app.getText('Niveau 2 sur 4'));
  await app.pressButton('Aller aux urgences');
  await captureWhenVisible(app.getText(/km · \d+\smin/).first());

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.pressButton('HUG Urgences adultes');
  await app.pressButton('Itinéraire');
  await captureWhenVisible(app.getHeading('Étapes'));
  await app.pressButton('Annoncer mon arrivée');
  await app.fillForm(ADULT_FORM_VALUES);
  await app.submitAnnouncement();
  await hospital.markReceived(await app.readReference());
  await captureWhenVisible(app.getHeading('L’équipe a reçu votre annonce'));

  await writeMontage(browser, screenshots, 'docs/images/screens.png');
});
