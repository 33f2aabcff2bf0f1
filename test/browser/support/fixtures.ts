import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './app-driver';

/** Every test also fails on console output, an uncaught error or a request outside `baseURL`. */
export const test = baseTest.extend<{ app: AppDriver }>({
  page: async ({ page, baseURL }, runTest) => {
    const unexpectedEvents = [];
    page.on('console', (message) => unexpectedEvents.push(`console: ${message.text()}`));
    page.on('pageerror', (error) => unexpectedEvents.push(`error: ${error.stack}`));
    page.on('request', (request) => {
      const url = request.url();
      if (!url.startsWith(`${baseURL}/`)) unexpectedEvents.push(`request: ${url}`);
    });
    await runTest(page);
    expect(unexpectedEvents).toEqual([]);
  },
  app: async ({ page, context }, runTest) => {
    const app = new AppDriver(page, await context.newCDPSession(page));
    await app.setOnline(true);
    await runTest(app);
  },
});
