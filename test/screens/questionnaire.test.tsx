import { screen } from '@testing-library/react-native';

import { getButton, getHeading, getRadio } from '../support/screens/queries';
import { renderApp } from '../support/screens/render-app';
import {
  finishCheck,
  pressButton,
  selectRadio,
  startCheck,
  tapElement,
} from '../support/screens/user';

const DOUBLE_TAP_INTERVAL_MS = 200;

async function doubleTap(getFirstTarget, getSecondTarget = getFirstTarget) {
  await tapElement(getFirstTarget(), DOUBLE_TAP_INTERVAL_MS);
  await tapElement(getSecondTarget());
}

describe('a double tap', () => {
  test('does not answer the next question', async () => {
    await renderApp();
    await startCheck();

    await doubleTap(() => getRadio('Non'));

    expect(getHeading(/peine à respirer/)).toBeVisible();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('does not start a call from the level 1 result', async () => {
    const { phone } = await renderApp();
    await startCheck();

    await doubleTap(
      () => getRadio('Oui'),
      () => getButton('Appeler le 144 maintenant')
    );

    expect(phone.calls).toEqual([]);
  });
});

describe('Back', () => {
  test('keeps earlier and later answers', async () => {
    await renderApp();
    await startCheck();
    await selectRadio('Non');
    await selectRadio('Non');

    await pressButton('Retour');
    await pressButton('Retour');
    expect(getHeading(/inconsciente/)).toBeVisible();
    expect(getRadio('Non')).toBeChecked();

    await pressButton('Suivant');
    expect(getHeading(/peine à respirer/)).toBeVisible();
    expect(getRadio('Non')).toBeChecked();
  });

  test('returns from a level 1 result to the answer that caused it', async () => {
    await renderApp();
    await startCheck();
    await selectRadio('Oui');

    await pressButton('Revenir en arrière');

    expect(getRadio('Oui')).toBeChecked();
  });
});

describe('the reminder', () => {
  async function renderResult({ answers = [], ...options } = {}) {
    const app = await renderApp(options);
    await startCheck();
    await finishCheck({ answers });
    return app;
  }

  test('is scheduled 4 hours after a level 3 result, and names no symptom', async () => {
    const { phone } = await renderResult({ answers: [/^8 sur 10/] });

    await pressButton(/^Me rappeler/);

    expect(phone.reminder).toEqual({
      afterSeconds: 4 * 3600,
      title: expect.stringMatching(/^Comment ça va/),
      body: 'C’est le moment de refaire le point avec Balise.',
    });
    expect(screen.getByText(/^Rappel prévu à 07:00/)).toBeVisible();
  });

  test('can be cancelled', async () => {
    const { phone } = await renderResult();
    await pressButton(/^Me rappeler/);

    await pressButton('Annuler le rappel');

    expect(phone.reminder).toBeNull();
  });

  test('reports a denied notification permission', async () => {
    await renderResult({ allowsNotifications: false });

    await pressButton(/^Me rappeler/);

    expect(screen.getByText(/^Le rappel n’a pas pu être programmé/)).toBeVisible();
  });
});
