import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { createHospitalClient } from './support/hospital-client';
import { KeyboardDriver } from './support/keyboard-driver';
import { ADULT_FORM_VALUES, APPENDICITIS_SIGN, CORNAVIN_GEOLOCATION } from './support/test-data';

const hospital = createHospitalClient('hug-adult');

async function runMainJourney(app) {
  await hospital.putOccupancy({ waitMinutes: 47, patientsWaiting: 13, level: 'moderate' });
  await app.page.goto('/');

  await app.startCheck('Mal au ventre');
  await app.completeCheck([APPENDICITIS_SIGN, '6 sur 10']);
  await expect(app.getHeading('Allez aux urgences maintenant')).toBeFocused();
  await expect(app.getText('Niveau 2 sur 4')).toBeVisible();

  await app.pressButton('Aller aux urgences');
  await expect(app.getButton('HUG Urgences adultes')).toContainText(/47\smin.*13 en attente/);
  await app.pressButton('HUG Urgences adultes');
  await expect(app.page.getByRole('img', { name: 'Graphique de l’attente' })).toBeVisible();

  await app.pressButton('Itinéraire');
  const routeResponse = app.page.waitForResponse(/api\/route.*mode=walk/);
  await app.selectRadio('À pied');
  const route = await (await routeResponse).json();
  await expect(app.getText(new RegExp(`^${route.minutes}\\smin$`))).toBeVisible();
  await expect(app.getText(route.steps[0].instruction)).toBeVisible();

  await app.pressButton('Annoncer mon arrivée');
  await app.fillForm(ADULT_FORM_VALUES);
  await app.submitAnnouncement();
  await expect(app.getHeading('Annonce envoyée')).toBeVisible();
  const reference = await app.readReference();
  expect(await hospital.findAnnouncement(reference)).toMatchObject({
    firstName: 'Zoé',
    lastName: 'O’Brien-Müller',
    birthDate: '1990-02-03',
    phone: '+41791234567',
    travelMode: 'walk',
    etaMinutes: route.minutes,
    summary: { level: 2, complaint: 'Mal au ventre', reasons: [APPENDICITIS_SIGN], painScore: 6 },
  });

  await hospital.markReceived(reference);
  await expect(app.getHeading('L’équipe a reçu votre annonce')).toBeFocused();
  await hospital.markArrived(reference);
  await expect(app.getHeading('Votre arrivée est enregistrée')).toBeFocused();
}

test.use(CORNAVIN_GEOLOCATION);

test('belly pain leads to an announcement that the hospital acknowledges', async ({ app }) => {
  await runMainJourney(app);
});

test('the main journey works with the keyboard only', async ({ app }) => {
  await runMainJourney(new KeyboardDriver(app.page, app.cdpSession));
});
