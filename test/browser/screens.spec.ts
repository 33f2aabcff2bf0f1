import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from './support/fixtures';
import { findLayoutErrors } from './support/layout-errors';
import { SCREEN_SCENARIOS } from './support/screen-scenarios';
import { CORNAVIN_GEOLOCATION } from './support/test-data';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const DEFAULT_VIEWPORT = { width: 390, height: 844 };
// Covers every pair of viewport, colour scheme and text scale.
const DISPLAYS = [
  { viewport: DEFAULT_VIEWPORT, colorScheme: 'light', textScale: 100 },
  { viewport: SMALL_VIEWPORT, colorScheme: 'dark', textScale: 100 },
  { viewport: SMALL_VIEWPORT, colorScheme: 'light', textScale: 200 },
  { viewport: DEFAULT_VIEWPORT, colorScheme: 'dark', textScale: 200 },
] as const;

async function findAxeViolations(page) {
  const { violations } = await page.evaluate(() =>
    window.axe.run({ rules: { 'target-size': { enabled: true } } })
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
  );
}

async function expectFrameInViewport(app, screenName) {
  const frameElements = [
    app.getButton(/^Appeler le\s144/),
    app.getText('Ceci ne remplace pas un avis médical.'),
    app.getText('Données de démonstration'),
  ];
  for (const element of frameElements) {
    await expect.soft(element, screenName).toBeInViewport({ ratio: 0.99 });
  }
}

test.use(CORNAVIN_GEOLOCATION);

for (const { viewport, colorScheme, textScale } of DISPLAYS) {
  const displayName = `${viewport.width}-${colorScheme}-${textScale}`;
  test.describe(displayName, () => {
    test.use({ viewport, colorScheme });

    for (const [scenarioName, runScenario] of Object.entries(SCREEN_SCENARIOS)) {
      test(`${scenarioName}: every screen is accessible`, async ({ page, app }) => {
        await page.addInitScript(axe.source);
        await app.setTextScale(textScale);

        await runScenario(app, async (screenName) => {
          await page.evaluate(() => document.fonts.ready);
          await page.screenshot({ path: `test-results/screens/${displayName}/${screenName}.png` });
          expect.soft(await findAxeViolations(page), screenName).toEqual([]);
          expect.soft(await page.evaluate(findLayoutErrors), screenName).toEqual([]);
          const isDialogOpen = await page.getByRole('dialog').isVisible();
          if (!isDialogOpen) await expectFrameInViewport(app, screenName);
        });
      });
    }
  });
}

test('a wide window centres the app in a column of at most 480 px', async ({ page, app }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.goto('/');
  const { x, width } = await app.getButton('Appeler le 144').boundingBox();
  expect(width).toBeLessThanOrEqual(480);
  expect(x + width / 2).toBe(720);
});

test('the crash screen is accessible', async ({ context }) => {
  // React logs the render error, so this test cannot use the `page` fixture.
  const page = await context.newPage();
  await page.addInitScript(axe.source);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.addInitScript(() => {
    const corruptRecord = { version: 1, data: [{ id: 'corrupt' }] };
    localStorage.setItem('balise.local.assessments', JSON.stringify(corruptRecord));
    localStorage.setItem('balise.secure.storageKey', JSON.stringify({ version: 1, data: 'key' }));
  });

  await page.goto('/assessments');

  await expect(page.getByRole('heading', { name: 'a rencontré un problème' })).toBeVisible();
  await page.screenshot({ path: 'test-results/screens/crash.png' });
  expect(await findAxeViolations(page)).toEqual([]);
});
