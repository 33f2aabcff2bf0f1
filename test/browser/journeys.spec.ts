import { expect } from '@playwright/test';
import { lightFormat, subWeeks } from 'date-fns';

import { test } from './support/fixtures';
import { createHospitalClient } from './support/hospital-client';
import { findLayoutErrors } from './support/layout-errors';
import { ADULT_FORM_VALUES, APPENDICITIS_SIGN, CORNAVIN_GEOLOCATION } from './support/test-data';

const getDepartmentCards = (app) => app.getButton(/d’attente|Attente indisponible|Fermé/);

test.describe('with location permission', () => {
  test.use(CORNAVIN_GEOLOCATION);

  test('a hot six-week-old is sent to the paediatric department', async ({ page, app }) => {
    await page.goto('/');
    await app.startCheck('Fièvre', 'Moins de 1 an');
    await app.completeCheck(['Bébé de moins de 3 mois', 'Corps chaud, température non mesurée']);
    await expect(app.getHeading('Allez aux urgences maintenant')).toBeVisible();

    await app.pressButton('Aller aux urgences');
    await expect(app.getButton('HUG Urgences pédiatriques')).toContainText('d’attente');
    await expect(app.getButton('adultes')).toHaveCount(0);
    await app.pressButton('HUG Urgences pédiatriques');
    await app.pressButton('Annoncer mon arrivée');
    const birthDate = subWeeks(new Date(), 6);
    await app.fillForm({
      ...ADULT_FORM_VALUES,
      'Date de naissance': lightFormat(birthDate, 'd/M/yyyy'),
    });
    await app.submitAnnouncement();

    const hospital = createHospitalClient('hug-paediatric');
    expect(await hospital.findAnnouncement(await app.readReference())).toMatchObject({
      patientType: 'child',
      birthDate: lightFormat(birthDate, 'yyyy-MM-dd'),
      summary: { level: 2, ageBand: '0-1' },
    });
  });

  test('a pregnant woman who bleeds is directed to the maternity', async ({ page, app }) => {
    await page.goto('/');
    await app.startCheck('Grossesse');
    await app.completeCheck(['Perte de sang ou de liquide pendant la grossesse']);
    await app.pressButton('Aller aux urgences');

    await expect(app.getHeading('Service conseillé')).toBeVisible();
    await expect(getDepartmentCards(app).first()).toContainText('Maternité');
    await getDepartmentCards(app).first().click();
    await app.pressButton('Itinéraire');
    await expect(app.getHeading('Étapes')).toBeVisible();
    await expect(app.getText('Ne conduisez pas vous-même')).toBeVisible();
  });

  test('the waits are one tap from Home', async ({ page, app }) => {
    const hospital = createHospitalClient('la-tour-adult');
    await hospital.putOccupancy({ waitMinutes: 125, patientsWaiting: 31, level: 'saturated' });
    await page.goto('/');

    await app.pressButton('Attente aux urgences');

    await expect(app.getButton('La Tour Urgences adultes')).toContainText(
      /2\sh\s05.*Saturée.*31 en attente.*km · \d+\smin.*Mis à jour/
    );
  });
});

test('an 82-year-old completes a check at the largest text size', async ({ page, app }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.setTextScale(200);
  await page.goto('/');
  await app.startCheck('Choc à la tête');
  while (!(await app.getHeading(/^Résultat$/).isVisible())) {
    expect(await page.evaluate(findLayoutErrors)).toEqual([]);
    await app.answerQuestion([/anticoagulant/i, /75\sans/]);
  }
  await expect(app.getHeading('Allez aux urgences maintenant')).toBeInViewport();

  await app.pressButton('Résumé pour l’accueil');
  await expect(app.getText(/anticoagulant/i)).toHaveCSS('font-size', '36px');
});

test('a patient in Annemasse announces with a French number and no location', async ({
  page,
  app,
}) => {
  await page.goto('/');
  await app.pressButton('Attente aux urgences');
  await expect(app.getButton('HUG Urgences adultes')).toContainText('d’attente');
  await expect(app.getText(/\d\skm/)).toHaveCount(0);

  await app.pressButton('HUG Urgences adultes');
  await app.pressButton('Itinéraire');
  await app.fillField('Adresse de départ', 'annemase');
  await app.pressButton(/^74100 Annemasse/);
  await expect(app.getHeading('Étapes')).toBeVisible();

  await app.pressButton('Annoncer mon arrivée');
  await app.pressButton('Non, aucun');
  await app.selectRadio('France +33');
  await app.fillForm({ ...ADULT_FORM_VALUES, Téléphone: '06.12.34.56.78' });
  await app.submitAnnouncement();

  const hospital = createHospitalClient('hug-adult');
  const announcement = await hospital.findAnnouncement(await app.readReference());
  expect(announcement.phone).toBe('+33612345678');
});

test('a first launch offline gives a result and an address', async ({ page, app }) => {
  // A phone has the bundle installed, so only the API is unreachable.
  await page.route('**/*', async (route) => route.fulfill({ response: await route.fetch() }));
  await page.route('**/api/**', (route) => route.fulfill({ status: 204 }));
  await app.setOnline(false);
  await page.goto('/');
  await expect(app.getText(/^Hors ligne$/)).toBeVisible();

  await app.startCheck('Mal au ventre');
  await app.completeCheck([APPENDICITIS_SIGN]);
  await app.pressButton('Aller aux urgences');
  await expect(getDepartmentCards(app)).toHaveText([/HUG Urgences adultes.*Attente indisponible/]);

  await app.pressButton('HUG Urgences adultes');
  await expect(app.getText('Rue Gabrielle-Perret-Gentil')).toBeVisible();
  await expect(app.getButton('Annoncer mon arrivée')).toBeDisabled();
  await app.pressButton('Appeler le service');
  await expect(page.getByRole('dialog')).toContainText('+41 22 372 33 11');
});
