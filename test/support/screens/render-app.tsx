import './setup';

import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '@/components/common/app-provider';
import { createStores } from '@/stores/create-stores';

import { aDraft } from '../test-records';
import { createTestServices } from '../test-services';
import { advanceTime } from './user';

/** Writes records through the app's own stores, as an earlier launch would have. */
async function seedStorage(services, { profile, assessments = [], announcement }) {
  const stores = createStores(services);
  if (profile) await stores.profile.getState().save(profile);
  for (const assessment of assessments) {
    stores.assessments.getState().hold(assessment);
    await stores.assessments.getState().save(assessment.id);
  }
  if (announcement) await stores.announcement.getState().send(announcement);
  await jest.advanceTimersByTimeAsync(0);
}

/** Mounts the real routes on test services, and returns the services' handles. */
export async function renderApp({ url = '/', stored = {}, storageFault = {}, ...options } = {}) {
  const app = createTestServices(options);
  await seedStorage(app.services, stored);
  Object.assign(app.storage, storageFault);
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProvider services={app.services}>{children}</AppProvider>,
  });
  await advanceTime();
  return app;
}

/** Opens Arrival status on an announcement in state `sent`. */
export const renderSentAnnouncement = (options = {}) =>
  renderApp({ url: '/announcement', stored: { announcement: aDraft() }, ...options });
