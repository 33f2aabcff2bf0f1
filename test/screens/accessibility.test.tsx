import { act, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { AccessibilityInfo } from 'react-native';

import { PALETTES } from '@/lib/palette';

import { getButton, getField, getHeading } from '../support/screens/queries';
import { renderApp, renderSentAnnouncement } from '../support/screens/render-app';
import {
  advanceTime,
  finishCheck,
  openAnnounceForm,
  pressButton,
  selectRadio,
  startCheck,
} from '../support/screens/user';

/** The text of the element that last received the screen reader's focus. */
function getFocusedText() {
  const [element] = jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall;
  return element.props.children;
}

const getSpokenMessages = () =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([text]) => text);

describe('a screen reader', () => {
  test('moves to each new question', async () => {
    await renderApp();
    await startCheck();

    await selectRadio('Non');

    expect(getFocusedText()).toMatch(/peine à respirer/);
  });

  test('moves to the result', async () => {
    await renderApp();
    await startCheck();

    await selectRadio('Oui');

    expect(getFocusedText()).toMatch(/^Appelez le\s144 maintenant$/);
  });

  test('moves to a changed arrival status', async () => {
    const { backend } = await renderSentAnnouncement();

    backend.acknowledge();
    await advanceTime();

    expect(getFocusedText()).toBe('L’équipe a reçu votre annonce');
  });

  test('announces a lost connection once, however many screens are stacked', async () => {
    const { setOnline } = await renderApp();
    await pressButton('Numéros utiles');

    act(() => setOnline(false));

    expect(getSpokenMessages()).toEqual(['Hors ligne']);
  });

  test('announces a rejected temperature', async () => {
    await renderApp();
    await startCheck();

    await finishCheck({ temperature: '83' });

    expect(getSpokenMessages()).toEqual([expect.stringMatching(/^Indiquez une température/)]);
  });

  test('reads the crowding level with its label', async () => {
    await renderApp({ url: '/departments/hug-adult' });

    expect(screen.getByRole('img', { name: 'Affluence : Modérée' })).toBeVisible();
  });
});

describe('the Announce form', () => {
  test('gives each field its keyboard and autofill hint', async () => {
    await renderApp();
    await openAnnounceForm();

    const expectedPropsByLabel = {
      Prénom: { autoComplete: 'given-name', autoCapitalize: 'words', autoCorrect: false },
      Nom: { autoComplete: 'family-name', autoCapitalize: 'words', autoCorrect: false },
      'Date de naissance': { inputMode: 'decimal', textContentType: 'birthdate' },
      Téléphone: { inputMode: 'tel', autoComplete: 'tel' },
      'Arrivée dans (minutes)': { inputMode: 'numeric', autoComplete: 'off' },
      'Message pour l’équipe (facultatif)': { multiline: true, autoComplete: 'off' },
    };
    for (const [label, expectedProps] of Object.entries(expectedPropsByLabel)) {
      expect(getField(label).props).toMatchObject(expectedProps);
    }
  });

  test('labels the button above an iOS number pad in French', async () => {
    await renderApp();
    await openAnnounceForm();

    expect(getField('Date de naissance')).toHaveProp('inputAccessoryViewButtonLabel', 'Suivant');
    expect(getField('Téléphone')).toHaveProp('inputAccessoryViewButtonLabel', 'OK');
  });

  test('does not autofill the parent’s identity for a child', async () => {
    await renderApp({ url: '/departments/hug-paediatric/announce?patient=child' });
    await pressButton('Non, aucun');

    expect(getField('Prénom')).toHaveProp('autoComplete', 'off');
    expect(getField('Nom')).toHaveProp('autoComplete', 'off');
    expect(getField('Date de naissance')).toHaveProp('textContentType', 'none');
  });
});

describe('the dark colour scheme', () => {
  afterEach(() => act(() => colorScheme.set('system')));

  test('restyles a mounted screen', async () => {
    await renderApp();

    act(() => colorScheme.set('dark'));

    expect(getHeading('Balise')).toHaveStyle({ color: PALETTES.dark.ink });
    expect(getButton('Commencer une évaluation')).toHaveStyle({
      backgroundColor: PALETTES.dark.primary,
    });
  });
});
