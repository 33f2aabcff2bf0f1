import { screen } from '@testing-library/react-native';

import { TYPE_SCALE } from '@/lib/type-scale';

import { getButtonNames, getHeading } from '../support/screens/queries';
import { renderApp } from '../support/screens/render-app';
import { takeConsoleOutput } from '../support/screens/setup';
import { finishCheck, openDepartment, pressButton, startCheck } from '../support/screens/user';
import { anAssessment } from '../support/test-records';

test('an unknown link opens a French screen that calls 144', async () => {
  const { phone } = await renderApp({ url: '/no/such/page' });

  await pressButton('Appeler le 144');

  expect(getHeading('Cette page n’existe pas')).toBeVisible();
  expect(phone.calls).toEqual(['144']);
});

test('a device that cannot call shows the number in large type', async () => {
  await renderApp({ canOpenLinks: false });

  await pressButton('Appeler le 144');

  expect(screen.getByText('144')).toHaveStyle({ fontSize: TYPE_SCALE.code.size });
  expect(screen.getByLabelText('1 4 4')).toBeVisible();
});

describe('after a render error', () => {
  async function renderCrashedApp() {
    const Map = () => {
      throw new Error('Map failed to render');
    };
    const app = await renderApp({ Map });
    await openDepartment();
    expect(takeConsoleOutput()).toContainEqual(expect.stringContaining('Map failed to render'));
    return app;
  }

  test('a French screen calls 144', async () => {
    const { phone } = await renderCrashedApp();

    await pressButton('Appeler le 144');

    expect(getHeading('Balise a rencontré un problème')).toBeVisible();
    expect(phone.calls).toEqual(['144']);
  });

  test('Retry opens Home, even if the failed screen would fail again', async () => {
    await renderCrashedApp();

    await pressButton('Réessayer');

    expect(getHeading('Faut-il aller aux urgences ?')).toBeVisible();
  });
});

describe.each([
  ['a locked keychain', { locked: true }],
  ['a full disk', { writesLeft: 0 }],
])('with %s', (_name, storageFault) => {
  afterEach(() => {
    expect(takeConsoleOutput()).toContainEqual(expect.stringContaining('storage'));
  });

  test('Home calls 144', async () => {
    const { phone } = await renderApp({ storageFault });

    await pressButton('Appeler le 144');

    expect(phone.calls).toEqual(['144']);
  });

  test('the questionnaire reaches its result', async () => {
    await renderApp({ storageFault });

    await startCheck();
    await finishCheck();

    expect(screen.getByText('Niveau 4 sur 4')).toBeVisible();
  });
});

describe('a saved level 1 assessment offers only the call', () => {
  const assessment = { ...anAssessment(), level: 1 };
  const stored = { assessments: [assessment] };
  const expectedButtons = ['Revenir en arrière', 'Appeler le 144 maintenant'];

  test('when opened from My assessments', async () => {
    await renderApp({ url: '/assessments', stored });

    await pressButton('Niveau 1 sur 4');

    expect(getButtonNames()).toEqual(expectedButtons);
  });

  test.each([
    '/departments',
    '/departments/hug-adult',
    '/departments/hug-adult/directions',
    '/departments/hug-adult/announce',
  ])('when linked to %s', async (pathname) => {
    await renderApp({ url: `${pathname}?assessment=${assessment.id}`, stored });

    expect(getButtonNames()).toEqual(expectedButtons);
  });
});
