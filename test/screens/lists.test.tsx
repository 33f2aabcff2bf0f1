import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getButton, queryButton } from '../support/screens/queries';
import { renderApp } from '../support/screens/render-app';
import { advanceTime, pressButton } from '../support/screens/user';
import { anAssessment } from '../support/test-records';

describe('the department list', () => {
  /** `listOccupancy` counts the requests made after the first load. */
  async function renderDepartmentList() {
    const app = await renderApp({ url: '/departments' });
    return { ...app, listOccupancy: jest.spyOn(app.backend, 'listOccupancy') };
  }

  test('refreshes every 60 s', async () => {
    const { listOccupancy } = await renderDepartmentList();

    await advanceTime(59_000);
    expect(listOccupancy).toHaveBeenCalledTimes(0);
    await advanceTime(1_000);
    expect(listOccupancy).toHaveBeenCalledTimes(1);
    await advanceTime(60_000);
    expect(listOccupancy).toHaveBeenCalledTimes(2);
    expect(getButton('HUG Urgences adultes')).toHaveTextContent(/Mis à jour à 03:00/);
  });

  test('pauses in the background and refreshes on return', async () => {
    const { listOccupancy, setForeground } = await renderDepartmentList();

    act(() => setForeground(false));
    await advanceTime(130_000);
    expect(listOccupancy).toHaveBeenCalledTimes(0);

    act(() => setForeground(true));
    await advanceTime(0);
    expect(listOccupancy).toHaveBeenCalledTimes(1);
  });

  test('stops refreshing once it is closed', async () => {
    const { listOccupancy } = await renderDepartmentList();

    await pressButton('Revenir en arrière');
    await advanceTime(70_000);

    expect(listOccupancy).toHaveBeenCalledTimes(0);
  });

  test('refreshes on pull', async () => {
    const { listOccupancy } = await renderDepartmentList();

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(listOccupancy).toHaveBeenCalledTimes(1);
    expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
  });
});

describe('My assessments', () => {
  const assessments = [
    { ...anAssessment('older'), level: 4, createdAt: '2027-01-05T09:00:00.000Z' },
    anAssessment('newer'),
  ];
  // Gesture recognition is native code, so the test starts from the event that it produces.
  const swipeRow = (name) => fireEvent(getButton(name), 'swipeableWillOpen');

  test.each([
    ['a swipe', () => swipeRow('Niveau 4 sur 4')],
    ['its button', () => pressButton(/^Supprimer l’évaluation .* du 05\.01\.2027/)],
  ])('deletes one assessment by %s', async (_name, requestDeletion) => {
    const { storage } = await renderApp({ url: '/assessments', stored: { assessments } });

    await requestDeletion();
    await pressButton('Supprimer');

    expect(queryButton('Niveau 4 sur 4')).toBeNull();
    expect(getButton('Niveau 2 sur 4')).toBeVisible();
    expect(JSON.parse(storage.local.get('assessments')).data).toMatchObject([{ id: 'newer' }]);
  });

  test('keeps an assessment when the swipe is not confirmed', async () => {
    await renderApp({ url: '/assessments', stored: { assessments } });

    swipeRow('Niveau 4 sur 4');
    await pressButton('Garder');

    expect(getButton('Niveau 4 sur 4')).toBeVisible();
  });
});
