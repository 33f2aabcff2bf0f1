import path from 'node:path';

import { chromium } from '@playwright/test';

import { MARK } from '../assets/mark';
import { chromiumPath } from '../dev/chromium';
import { PALETTES } from '../src/lib/palette';

interface Picture {
  pixels: number;
  /** Of the mark's square, against the picture's. */
  scale: number;
  beacon: string;
  signal?: string;
  ground?: string;
  radius?: number;
}

const { light, dark } = PALETTES;
const onPrimary = { beacon: light.white, signal: dark.primary };

// Android masks an adaptive icon and a splash to a circle about two thirds of their width.
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, scale: 0.9, ...onPrimary, ground: light.primary },
  'adaptive-icon': { pixels: 1024, scale: 0.58, ...onPrimary },
  'monochrome-icon': { pixels: 1024, scale: 0.58, beacon: light.white },
  'splash-light': { pixels: 1024, scale: 1, beacon: light.primary },
  'splash-dark': { pixels: 1024, scale: 1, beacon: dark.primary },
  'notification-icon': { pixels: 96, scale: 1.2, beacon: light.white },
  favicon: {
    pixels: 96,
    scale: 1.05,
    beacon: light.white,
    ground: light.primary,
    radius: MARK.tileRadius,
  },
};

const toSvg = ({ scale, beacon, signal = beacon, ground = 'none', radius = 0 }: Picture) => `
  <svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" rx="${radius}" fill="${ground}" />
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${MARK.beacon}" fill="${beacon}" />
      <path d="${MARK.signal}" fill="none" stroke="${signal}"
        stroke-width="${MARK.signalWidth}" stroke-linecap="round" />
    </g>
  </svg>`;

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const [name, picture] of Object.entries(PICTURES)) {
      const file = path.join(__dirname, '../assets', `${name}.png`);
      await page.setViewportSize({ width: picture.pixels, height: picture.pixels });
      await page.setContent(toSvg(picture));
      await page.screenshot({ path: file, omitBackground: true });
      console.log(path.relative('.', file));
    }
  } finally {
    await browser.close();
  }
}

void drawIcons();
