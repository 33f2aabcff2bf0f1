import { act, screen, within } from '@testing-library/react-native';

import { PALETTES } from '@/lib/palette';

import {
  getButton,
  getButtonNames,
  getField,
  getHeading,
  queryHeading,
} from '../support/screens/queries';
import { renderApp } from '../support/screens/render-app';
import {
  advanceTime,
  fillFields,
  finishCheck,
  openAnnounceForm,
  openDepartment,
  pressButton,
  selectRadio,
  startCheck,
  submitAnnounceForm,
} from '../support/screens/user';
import { aDraft, anAssessment, PERSON } from '../support/test-records';

const BACK = 'Revenir en arrière';
const DISTANCE = /\d k?m\b/;

test('1. Empty app, red flag: level 1 offers only the call', async () => {
  const { phone } = await renderApp();
  await startCheck();
  expect(getHeading(/inconsciente/)).toBeVisible();

  await selectRadio('Oui');

  expect(screen.getByText('Niveau 1 sur 4')).toBeVisible();
  expect(getButtonNames()).toEqual([BACK, 'Appeler le 144 maintenant']);
  await pressButton('Appeler le 144 maintenant');
  expect(phone.calls).toEqual(['144']);
});

test('2. Moderate case: score 7 gives level 3 and its advice', async () => {
  await renderApp();
  await startCheck({ complaint: 'Fièvre' });

  // Pain 8 scores 3 and weighs 1, the duration weighs 1, and 39.2 °C scores 2.
  await finishCheck({ answers: [/^8 sur 10/, '1 à 2 jours'], temperature: '39,2' });

  expect(screen.getByText('Niveau 3 sur 4')).toBeVisible();
  expect(getHeading('Consultez aujourd’hui')).toBeVisible();
  expect(screen.getByText(/Pas de bain froid/)).toBeVisible();
  expect(getHeading('Allez aux urgences si')).toBeVisible();
  expect(screen.getByText(/Boire devient impossible/)).toBeVisible();
});

test('3. Infant fever: 38.1 °C under one year gives level 2', async () => {
  await renderApp();
  await startCheck({ complaint: 'Fièvre', childAge: 'Moins de 1 an' });

  await finishCheck({ temperature: '38,1' });

  expect(screen.getByText('Niveau 2 sur 4')).toBeVisible();
  expect(getButton('Aller aux urgences')).toBeEnabled();
});

test('4. Paediatric ordering: paediatric departments first, adult ones absent', async () => {
  await renderApp();
  await startCheck({ childAge: '6 à 11 ans' });
  await finishCheck({ answers: [/^9 sur 10/] });

  await pressButton('Aller aux urgences');

  // The eye department has the shortest wait, and still comes last.
  expect(getButtonNames().filter((name) => /^(HUG|La Tour) /.test(name))).toEqual([
    expect.stringMatching(/^HUG Urgences pédiatriques/),
    expect.stringMatching(/^La Tour Urgences pédiatriques/),
    expect.stringMatching(/^HUG Ophtalmologie/),
  ]);
});

test('5. Stale data: a 20-minute-old wait is greyed and marked', async () => {
  const { backend } = await renderApp();
  await pressButton('Attente aux urgences');
  expect(getButton('HUG Urgences adultes')).toHaveStyle({ backgroundColor: PALETTES.light.card });
  expect(screen.queryByText('Pas à jour')).toBeNull();

  backend.settings.readingAgeMinutes = 20;
  await pressButton('Actualiser');

  const card = getButton('HUG Urgences adultes');
  expect(card).toHaveStyle({ backgroundColor: PALETTES.light.border });
  expect(within(card).getByText('≈ 45 min')).toHaveStyle({ color: PALETTES.light.muted });
  expect(within(card).getByText('Pas à jour')).toBeVisible();
});

test('6. Offline list: cached waits show their time, and Announce is disabled', async () => {
  const { setOnline } = await renderApp();
  await pressButton('Attente aux urgences');
  await pressButton(BACK);

  act(() => setOnline(false));
  await advanceTime(5 * 60_000);
  await pressButton('Attente aux urgences');

  expect(getButton('HUG Urgences adultes')).toHaveTextContent(/≈ 45 min.*Mis à jour à 02:58/);
  await pressButton('HUG Urgences adultes');
  expect(getButton('Annoncer mon arrivée')).toBeDisabled();
  expect(screen.getByText(/^Sans réseau, l’annonce ne peut pas être envoyée/)).toBeVisible();
});

test('7. Location refused: Directions asks for an address, the list has no distances', async () => {
  const { phone } = await renderApp({ allowsLocation: false });
  await openDepartment();

  await pressButton('Itinéraire');

  expect(phone.locationPermission).toBe('denied');
  expect(getHeading('D’où partez-vous ?')).toBeVisible();
  await fillFields({ 'Adresse de départ': 'cornavin' });
  await pressButton('Place de Cornavin 7, 1201 Genève');
  expect(screen.queryAllByText(DISTANCE)).not.toHaveLength(0);

  await pressButton(BACK);
  await pressButton(BACK);
  expect(getButton('HUG Urgences adultes')).toBeVisible();
  expect(screen.queryAllByText(DISTANCE)).toHaveLength(0);
});

test('8. Announce happy path: sent, then received after a push event', async () => {
  const { backend } = await renderApp();
  await openAnnounceForm();

  await submitAnnounceForm();

  expect(getHeading('Annonce envoyée')).toBeVisible();
  expect(backend.notices).toMatchObject([
    { request: { ...PERSON, departmentId: 'hug-adult', etaMinutes: 20 } },
  ]);

  backend.acknowledge();
  await advanceTime(0);
  expect(getHeading('L’équipe a reçu votre annonce')).toBeVisible();
});

test('9. Announce validation: a future birth date blocks the submission', async () => {
  const expectedError = 'La date de naissance ne peut pas être dans le futur.';
  const { backend } = await renderApp();
  await openAnnounceForm();

  await submitAnnounceForm({ 'Date de naissance': '08.01.2027' });

  expect(screen.getByText(expectedError)).toBeVisible();
  expect(getField('Date de naissance')).toHaveProp('accessibilityHint', expectedError);
  expect(backend.notices).toEqual([]);
});

test('10. Timeout: a reply delayed by 15 s fails after 10 s and offers Retry', async () => {
  const { backend } = await renderApp();
  await openAnnounceForm();
  backend.settings.delayMs = 15_000;

  await submitAnnounceForm();
  await advanceTime(9_000);
  expect(getHeading('Envoi en cours…')).toBeVisible();
  await advanceTime(1_000);

  expect(getHeading('L’envoi a échoué')).toBeVisible();
  expect(getButton('Réessayer')).toBeEnabled();
});

test('11. Single active announcement: a second one is blocked until the first is cancelled', async () => {
  const { backend } = await renderApp({ stored: { announcement: aDraft() } });
  await pressButton('Attente aux urgences');
  await pressButton('La Tour Urgences adultes');

  await pressButton('Annoncer mon arrivée');

  expect(getHeading('Une annonce est déjà en cours')).toBeVisible();
  expect(screen.getByText(/annulez d’abord .* HUG Urgences adultes/)).toBeVisible();
  expect(backend.notices).toMatchObject([{ status: { state: 'sent' } }]);

  await pressButton('Annuler l’annonce');
  await pressButton('Oui, annuler');
  expect(queryHeading('Une annonce est déjà en cours')).toBeNull();
});

test('12. Delete all: lists and profile are cleared, and the backend receives a cancel', async () => {
  const { backend, storage } = await renderApp({
    stored: { profile: PERSON, assessments: [anAssessment()], announcement: aDraft() },
  });
  expect(getButton('Mes évaluations')).toHaveTextContent(/1 enregistrée/);
  expect(getButton('Mon annonce')).toBeVisible();
  await pressButton('Réglages');
  expect(screen.getByText('Zoé O’Brien-Müller')).toBeVisible();

  await pressButton('Supprimer toutes mes données');
  await pressButton('Tout supprimer');

  expect(screen.getByText(/^Aucun profil enregistré/)).toBeVisible();
  expect(JSON.stringify([...storage.secure, ...storage.local])).not.toMatch(/Zoé|belly/);
  expect(backend.cancels).toHaveLength(1);
  expect(backend.notices).toMatchObject([{ status: { state: 'cancelled' } }]);
  await pressButton(BACK);
  expect(screen.queryByText('Mon annonce')).toBeNull();
  await pressButton('Mes évaluations');
  expect(getHeading('Aucune évaluation enregistrée')).toBeVisible();
});
