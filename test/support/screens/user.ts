import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { getButton, getField, getRadio, queryHeading } from './queries';

/** Longer than the screens' double-tap guard and their debounces. */
const ACTION_INTERVAL_MS = 750;
const TIME_STEP_MS = 250;
const MILDEST_ANSWER = /^(Non|Non, aucun|2 sur 10, .*|Moins de 6 heures)$/;

/** Advances in steps, since React renders, and so starts new timers, only when an `act` ends. */
export async function advanceTime(durationMs = ACTION_INTERVAL_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, TIME_STEP_MS)));
  }
}

function isOverlay(node) {
  if (node.type !== 'View') return false;
  const { style, onStartShouldSetResponder } = node.props;
  const { position, inset } = StyleSheet.flatten(style) ?? {};
  return position === 'absolute' && inset === 0 && onStartShouldSetResponder?.();
}

const getHostParent = ({ parent }) =>
  typeof parent.type === 'string' ? parent : getHostParent(parent);

/** Testing Library does no hit testing: it would press an element through an overlay. */
function isCovered(element) {
  return screen.UNSAFE_root.findAll(isOverlay).some((overlay) => {
    const [lowest] = getHostParent(overlay).findAll((node) => node === element || node === overlay);
    return lowest === element;
  });
}

export async function tapElement(element, pauseMs = ACTION_INTERVAL_MS) {
  if (!isCovered(element)) fireEvent.press(element);
  await advanceTime(pauseMs);
}

export const pressButton = (name) => tapElement(getButton(name));
export const selectRadio = (name) => tapElement(getRadio(name));

export async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(getField(label), value);
    await advanceTime();
  }
}

/** From Home to the first question. */
export async function startCheck({ complaint = 'Mal au ventre', childAge = '' } = {}) {
  await pressButton('Commencer une évaluation');
  await selectRadio(childAge ? 'Un enfant' : 'Un adulte');
  if (childAge) {
    await pressButton(/^Âge de l’enfant/);
    await selectRadio(childAge);
  }
  await pressButton('Suivant');
  await pressButton(/^Problème principal/);
  await selectRadio(complaint);
  await pressButton('Suivant');
}

/** Selects each of `answers` where it is offered, and the mildest answer elsewhere. */
async function answerUntil(heading, answers = []) {
  const unusedAnswers = new Set(answers);
  while (!queryHeading(heading)) {
    const answer = [...unusedAnswers].find((name) => screen.queryByRole('radio', { name }));
    unusedAnswers.delete(answer);
    await selectRadio(answer ?? MILDEST_ANSWER);
  }
  expect([...unusedAnswers]).toEqual([]);
}

/** From the first question to the last one, on fever, which it answers too. */
export async function finishCheck({ answers = [], temperature = '' } = {}) {
  await answerUntil(/de la fièvre \?$/, answers);
  if (!temperature) return selectRadio('Pas de fièvre');
  await fillFields({ 'Température mesurée, en °C': temperature });
  await pressButton('Suivant');
}

const VALID_PERSON_FIELDS = {
  Prénom: 'Zoé',
  Nom: 'O’Brien-Müller',
  'Date de naissance': '15.2.1990',
  Téléphone: '079 123 45 67',
};

/** From Home to the detail of the adult HUG department. */
export async function openDepartment() {
  await pressButton('Attente aux urgences');
  await pressButton('HUG Urgences adultes');
}

/** From Home to the Announce form, without an assessment. */
export async function openAnnounceForm() {
  await openDepartment();
  await pressButton('Annoncer mon arrivée');
  await pressButton('Non, aucun');
}

export async function submitAnnounceForm(overrides = {}) {
  await fillFields({ ...VALID_PERSON_FIELDS, 'Arrivée dans (minutes)': '20', ...overrides });
  await tapElement(screen.getByRole('checkbox', { name: /^J’accepte/ }));
  await pressButton('Envoyer l’annonce');
}
