import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Modal } from 'react-native';

import { getField, getHeading, getRadio, queryButton } from '../support/screens/queries';
import { renderApp, renderSentAnnouncement } from '../support/screens/render-app';
import {
  advanceTime,
  fillFields,
  openAnnounceForm,
  pressButton,
  selectRadio,
  startCheck,
  submitAnnounceForm,
} from '../support/screens/user';

/** Android sends the event to an open modal, and to `BackHandler` only when there is none. */
async function pressHardwareBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible !== false);
  if (modal) fireEvent(modal, 'requestClose');
  else act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('returns to the previous question', async () => {
  await renderApp();
  await startCheck();
  await selectRadio('Non');

  await pressHardwareBack();

  expect(getHeading(/inconsciente/)).toBeVisible();
  expect(getRadio('Non')).toBeChecked();
});

test('returns from the first question to Home one step at a time', async () => {
  await renderApp();
  await startCheck();

  for (const expectedHeading of [/vous inquiète/, 'C’est pour qui ?', 'Balise']) {
    await pressHardwareBack();
    expect(getHeading(expectedHeading)).toBeVisible();
  }
});

test('leaves the result without moving the questionnaire under it', async () => {
  await renderApp();
  await startCheck();
  await selectRadio('Non');
  await selectRadio('Oui');

  await pressHardwareBack();

  expect(getHeading(/peine à respirer/)).toBeVisible();
});

test('closes a dialog without confirming it', async () => {
  const { backend } = await renderSentAnnouncement();
  await pressButton('Annuler l’annonce');

  await pressHardwareBack();

  expect(queryButton('Oui, annuler')).toBeNull();
  expect(getHeading('Annonce envoyée')).toBeVisible();
  expect(backend.cancels).toEqual([]);
});

test('exits the app from Home', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await renderApp();

  await pressHardwareBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
});

describe('on the Announce form', () => {
  beforeEach(async () => {
    await renderApp({ locationPermission: 'granted' });
    await openAnnounceForm();
  });

  test('leaves at once when nothing was typed', async () => {
    await pressHardwareBack();

    expect(getHeading('HUG Urgences adultes')).toBeVisible();
  });

  test('keeps typed text when the user chooses to stay', async () => {
    await fillFields({ Prénom: 'Zoé' });

    await pressHardwareBack();
    await pressButton('Rester');

    expect(getField('Prénom')).toHaveDisplayValue('Zoé');
  });

  test('discards typed text after confirmation', async () => {
    await fillFields({ Prénom: 'Zoé' });

    await pressHardwareBack();
    await pressButton('Quitter');

    expect(getHeading('HUG Urgences adultes')).toBeVisible();
  });

  test('returns to Home once the form was submitted', async () => {
    await submitAnnounceForm();

    await pressHardwareBack();

    expect(getHeading('Balise')).toBeVisible();
  });
});
