import { expect } from '@playwright/test';
import { addDays, lightFormat } from 'date-fns';

import { type AppDriver } from './app-driver';
import { createHospitalClient } from './hospital-client';
import { ADULT_FORM_VALUES, APPENDICITIS_SIGN } from './test-data';

/** Navigates through the app and calls `checkScreen` on each screen or dialog. */
type Scenario = (app: AppDriver, checkScreen: (name: string) => Promise<void>) => Promise<void>;

const CAPTIVE_PORTAL_RESPONSE = { contentType: 'text/html', body: '<p>Wi-Fi</p>' };

async function checkDialog(app, checkScreen, name, openButton, closeButton) {
  const dialog = app.page.getByRole('dialog');
  await app.pressButton(openButton);
  await expect(dialog).toBeVisible();
  await checkScreen(name);
  await dialog.getByRole('button', { name: closeButton }).click();
}

const visitSelfCheck: Scenario = async (app, checkScreen) => {
  await app.page.goto('/');
  await expect(app.getHeading('Balise')).toBeVisible();
  await checkScreen('home');
  await checkDialog(app, checkScreen, 'dial', 'Appeler le 144', 'Fermer');
  await app.pressButton('Commencer une évaluation');
  await app.selectRadio('Un enfant');
  await checkScreen('patient-type');
  await checkDialog(app, checkScreen, 'age-list', 'Âge de l’enfant', 'Fermer');
  await app.selectRadio('Un adulte');
  await app.pressButton('Suivant');
  await checkScreen('complaint');
  await app.pressButton('Problème principal');
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await checkScreen('complaint-list');
  await app.selectRadio('Mal au ventre');
  await app.pressButton('Suivant');
  await checkScreen('yes-no');
  await app.selectRadio('Oui');
  await checkScreen('level-1');
  await app.goBack();
  await app.answerUntilVisible(app.getRadio(APPENDICITIS_SIGN));
  await checkScreen('signs');
  await app.answerUntilVisible(app.getHeading('Quelle est votre douleur'), [APPENDICITIS_SIGN]);
  await checkScreen('pain');
  await app.answerQuestion(['6 sur 10']);
  await checkScreen('duration');
  await app.answerQuestion();
  await app.fillField('Température mesurée, en °C', '385');
  await app.pressButton('Suivant');
  await checkScreen('fever');
  await app.fillField('Température mesurée, en °C', '38,5');
  await app.pressButton('Suivant');
  await checkScreen('level-2');
  await checkDialog(app, checkScreen, 'discard', 'Ne pas garder', 'Garder');
  await app.pressButton('Résumé pour l’accueil');
  await checkScreen('desk-summary');
  await app.goBack();
  await app.pressButton('Enregistrer');
  await app.pressButton('Retour à l’accueil');
  await app.pressButton('Mes évaluations');
  await expect(app.getText('Mal au ventre')).toBeVisible();
  await checkScreen('assessments');
  await checkDialog(app, checkScreen, 'delete-assessment', 'Supprimer l’évaluation', 'Garder');
  await app.pressButton('Niveau 2 sur 4');
  await checkScreen('saved-result');
};

const visitOtherResults: Scenario = async (app, checkScreen) => {
  await app.page.goto('/');
  await app.startCheck('Toux, rhume');
  await app.completeCheck();
  await checkScreen('level-4');
  await app.page.goto('/');
  await app.startCheck('Mal au ventre', '6 à 11 ans');
  await app.completeCheck(['Brûlures en urinant']);
  await checkScreen('level-3');
  await app.page.goto('/');
  await app.startCheck('Brûlure');
  await app.answerUntilVisible(app.getHeading('À faire tout de suite'), ['Peau brûlée blanche']);
  await checkScreen('first-aid');
};

const visitAnnouncement: Scenario = async (app, checkScreen) => {
  await app.page.goto('/departments');
  await expect(app.getText(/km · \d+\smin/).first()).toBeVisible();
  await checkScreen('departments');
  await app.pressButton('HUG Urgences adultes');
  await expect(app.page.getByRole('img', { name: 'Graphique' })).toBeVisible();
  await checkScreen('department');
  await app.pressButton('Itinéraire');
  await expect(app.getHeading('Étapes')).toBeVisible();
  await checkScreen('directions');
  await checkDialog(app, checkScreen, 'no-maps-app', 'application de cartes', 'Fermer');
  await app.pressButton('Changer de départ');
  await app.fillField('Adresse de départ', 'rue du marche 8');
  await expect(app.getButton('Rue du Marché').first()).toBeVisible();
  await checkScreen('start-address');
  await app.pressButton('Annoncer mon arrivée');
  await checkScreen('life-threats');
  await app.pressButton('Non, aucun');
  await checkScreen('announce');
  await app.fillForm({ Prénom: 'Zoé', 'Date de naissance': `1.1.${new Date().getFullYear() - 3}` });
  await app.pressButton('Envoyer l’annonce');
  await expect(app.getField('Nom')).toBeFocused();
  await checkScreen('announce-errors');
  await checkDialog(app, checkScreen, 'leave-form', 'Revenir en arrière', 'Rester');
  await app.fillForm(ADULT_FORM_VALUES);
  await app.submitAnnouncement();
  const reference = await app.readReference();
  await checkScreen('sent');
  await createHospitalClient('hug-adult').markReceived(reference);
  await expect(app.getHeading('L’équipe a reçu')).toBeVisible();
  await checkScreen('received');
  await checkDialog(app, checkScreen, 'late', 'J’ai du retard', 'Fermer');
  await app.goBack();
  await checkScreen('home-announced');
  await app.page.goto('/departments/la-tour-adult/announce');
  await expect(app.getHeading('déjà en cours')).toBeVisible();
  await checkScreen('blocked');
  await app.pressButton('Voir mon annonce');
  await app.page.route('**/api/announcements/*', (route) => route.fulfill(CAPTIVE_PORTAL_RESPONSE));
  await app.setOnline(false);
  await checkDialog(app, checkScreen, 'cancel', 'Annuler l’annonce', 'Oui, annuler');
  await expect(app.getText('pas encore prévenu')).toBeVisible();
  await checkScreen('cancelled-offline');
};

const visitFailureStates: Scenario = async (app, checkScreen) => {
  const staleOccupancy = {
    departmentId: 'hug-adult',
    waitMinutes: 190,
    patientsWaiting: 41,
    level: 'saturated',
    updatedAt: new Date(Date.now() - 25 * 60_000).toISOString(),
  };
  await app.page.route(/api\/announcements/, (route) => route.fulfill(CAPTIVE_PORTAL_RESPONSE));
  await app.page.route('**/api/occupancy', (route) => route.fulfill({ json: [staleOccupancy] }));
  await app.page.goto('/departments/hug-adult/announce');
  await app.pressButton('Non, aucun');
  await app.fillForm(ADULT_FORM_VALUES);
  await app.submitAnnouncement();
  await expect(app.getHeading('L’envoi a échoué')).toBeVisible();
  await checkScreen('failed');
  await app.goBack();
  await app.setOnline(false);
  await app.pressButton('Attente aux urgences');
  await checkScreen('departments-offline');
  await app.pressButton('HUG Urgences adultes');
  await checkScreen('department-offline');
  await app.pressButton('Itinéraire');
  await checkScreen('directions-offline');
};

/** Passes the server's JSON responses for `urlPattern` through `transform`. */
async function transformResponses(page, urlPattern, transform) {
  await page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

const visitUnavailableDepartments: Scenario = async (app, checkScreen) => {
  const closedSchedule = {
    weekly: { mon: [], tue: [], wed: [], thu: [], fri: [], sat: [], sun: [] },
    exceptions: [
      { date: lightFormat(addDays(new Date(), 3), 'yyyy-MM-dd'), periods: ['08:00-20:00'] },
    ],
  };
  await transformResponses(app.page, '**/api/departments', (departments) =>
    departments.map((department) =>
      department.id === 'hug-adult' ? department : { ...department, schedule: closedSchedule }
    )
  );
  await transformResponses(app.page, '**/api/announcements', (status) => ({
    ...status,
    delivery: 'stuck',
  }));
  await app.page.route('**/api/announcements/*', (route) => route.fulfill(CAPTIVE_PORTAL_RESPONSE));
  await app.page.goto('/departments');
  await app.getButton('La Tour Urgences adultes').scrollIntoViewIfNeeded();
  await checkScreen('departments-closed');
  await app.pressButton('La Tour Urgences adultes');
  await expect(app.getButton('Annoncer mon arrivée')).toBeDisabled();
  await checkScreen('department-closed');
  await app.goBack();
  await app.pressButton('HUG Urgences adultes');
  await app.pressButton('Annoncer mon arrivée');
  await app.pressButton('Non, aucun');
  await app.fillForm(ADULT_FORM_VALUES);
  await app.submitAnnouncement();
  await expect(app.getHeading('L’équipe n’a pas reçu')).toBeVisible();
  await checkScreen('undelivered');
};

const visitSettingsAndEmptyStates: Scenario = async (app, checkScreen) => {
  const screensByPath = {
    '/numbers': 'numbers',
    '/privacy': 'privacy',
    '/assessments': 'no-assessments',
    '/announcement': 'no-announcement',
    '/result/unknown': 'no-result',
    '/departments/unknown': 'no-department',
    '/unknown': 'unknown-link',
  };
  for (const [path, name] of Object.entries(screensByPath)) {
    await app.page.goto(path);
    await expect(app.page.getByRole('heading', { level: 2 }).first()).toBeVisible();
    await checkScreen(name);
  }
  await app.page.goto('/settings');
  await app.pressButton('Créer mon profil');
  await app.fillForm(ADULT_FORM_VALUES);
  await checkScreen('profile');
  await app.pressButton('Enregistrer');
  await expect(app.getButton('Modifier')).toBeVisible();
  await checkScreen('settings');
  await checkDialog(app, checkScreen, 'delete-profile', 'Supprimer le profil', 'Garder');
  await checkDialog(app, checkScreen, 'delete-all', 'Supprimer toutes mes données', 'Garder');
};

/** Together, the scenarios cover all but the crash screen. They need CORNAVIN_GEOLOCATION. */
export const SCREEN_SCENARIOS = {
  'self-check': visitSelfCheck,
  'other results': visitOtherResults,
  announcement: visitAnnouncement,
  'failure states': visitFailureStates,
  'unavailable departments': visitUnavailableDepartments,
  'settings and empty states': visitSettingsAndEmptyStates,
};
