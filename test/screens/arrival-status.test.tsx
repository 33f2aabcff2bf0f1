import { act, screen } from '@testing-library/react-native';

import { getButton, getHeading } from '../support/screens/queries';
import { renderSentAnnouncement } from '../support/screens/render-app';
import { advanceTime, pressButton, tapElement } from '../support/screens/user';

const RECEIVED_HEADING = 'L’équipe a reçu votre annonce';
const CANCEL_PENDING_TEXT = /le service n’est pas encore prévenu/;

describe('without a push channel', () => {
  test('the status is polled every 20 s', async () => {
    const { backend } = await renderSentAnnouncement({ withPush: false });

    backend.acknowledge();
    await advanceTime(19_000);
    expect(getHeading('Annonce envoyée')).toBeVisible();
    await advanceTime(1_000);
    expect(getHeading(RECEIVED_HEADING)).toBeVisible();

    backend.checkIn();
    await advanceTime(20_000);
    expect(getHeading('Votre arrivée est enregistrée')).toBeVisible();
  });

  test('the status is read on return to the foreground', async () => {
    const { backend, setForeground } = await renderSentAnnouncement({ withPush: false });
    act(() => setForeground(false));
    backend.acknowledge();

    act(() => setForeground(true));
    await advanceTime(0);

    expect(getHeading(RECEIVED_HEADING)).toBeVisible();
  });
});

describe('a status change', () => {
  test('shows one notification while the setting is on', async () => {
    const { backend, phone } = await renderSentAnnouncement();

    backend.acknowledge();
    await advanceTime(20_000);

    expect(phone.notifications).toEqual([
      { title: 'Annonce reçue', body: 'L’équipe sait que vous arrivez.' },
    ]);
  });

  test('shows no notification once the setting is off', async () => {
    const { backend, phone } = await renderSentAnnouncement({ url: '/settings' });
    await tapElement(screen.getByRole('switch', { name: 'Suivi de mon annonce', checked: true }));

    backend.acknowledge();
    await advanceTime();

    expect(phone.notifications).toEqual([]);
  });
});

describe('a cancel made offline', () => {
  async function cancelOffline() {
    const app = await renderSentAnnouncement();
    act(() => app.setOnline(false));
    await pressButton('Annuler l’annonce');
    await pressButton('Oui, annuler');
    return app;
  }

  test('says that the department has not been told, and offers to call it', async () => {
    await cancelOffline();

    expect(screen.getByText(CANCEL_PENDING_TEXT)).toBeVisible();
    expect(getButton('Appeler le service')).toBeEnabled();
  });

  test('is sent when the network returns', async () => {
    const { backend, setOnline } = await cancelOffline();

    act(() => setOnline(true));
    await advanceTime();

    expect(backend.notices).toMatchObject([{ status: { state: 'cancelled' } }]);
    expect(screen.queryByText(CANCEL_PENDING_TEXT)).toBeNull();
  });
});

describe('« J’ai du retard »', () => {
  test('moves the expected arrival time', async () => {
    const { backend } = await renderSentAnnouncement();
    expect(screen.getByText('Prévue vers 03:20')).toBeVisible();

    await pressButton('J’ai du retard');
    await pressButton('45 min');
    await pressButton('Fermer');

    expect(screen.getByText('Prévue vers 03:45')).toBeVisible();
    expect(backend.notices[0].status.expectedAt).toMatch(/T02:45/);
  });

  test('reports a failure and keeps the earlier time', async () => {
    const { backend } = await renderSentAnnouncement();
    backend.settings.offline = true;

    await pressButton('J’ai du retard');
    await pressButton('45 min');

    expect(screen.getByText(/^La nouvelle heure n’a pas pu être envoyée/)).toBeVisible();
    expect(screen.getByText('Prévue vers 03:20')).toBeVisible();
  });
});
