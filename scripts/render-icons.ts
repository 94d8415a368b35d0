import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './support/chromium';

const ICON_SIZE = 1024;
const RAY_COUNT = 520;
/** Android masks an adaptive icon to the central two thirds of its layers. */
const ADAPTIVE_SCALE = 0.58;

const COLOR_STOPS = [
  [0, '#d8ffe8', 0],
  [0.03, '#b4ffd2', 1],
  [0.16, '#22eea0', 0.85],
  [0.45, '#1aa6d4', 0.42],
  [0.75, '#8a4dff', 0.3],
  [1, '#e04fb8', 0],
] as const;

/** One vertical ray of a curtain whose lower edge is an S curve. `position` runs from 0 (far) to 1 (near). */
function createRay(position: number): string {
  const x = 480 + (150 + 170 * position) * Math.sin(position * 8.2 - 0.35) + 10;
  const bottom = 850 - 300 * position - 130 * position ** 2;
  const flicker = 0.6 * Math.sin(position * 61) + 0.4 * Math.sin(position * 173);
  const height = (170 + 190 * position) * (1 + 0.13 * flicker);
  const opacity = 0.44 * Math.sin(Math.PI * position) ** 0.45;
  return `<rect x="${x - 8}" y="${bottom - height}" width="16" height="${height}" opacity="${opacity}" fill="url(#ray)" style="mix-blend-mode:screen"/>`;
}

function createMark(scale: number, singleColor?: string): string {
  const stops = COLOR_STOPS.map(
    ([offset, color, opacity]) =>
      `<stop offset="${offset}" stop-color="${singleColor ?? color}" stop-opacity="${opacity}"/>`,
  );
  const rays = Array.from({ length: RAY_COUNT }, (_, index) => createRay(index / (RAY_COUNT - 1)));
  return `
    <linearGradient id="ray" x1="0" y1="1" x2="0" y2="0">${stops.join('')}</linearGradient>
    <filter id="soften"><feGaussianBlur stdDeviation="2.5"/></filter>
    <g transform-origin="center" transform="scale(${scale})">
      <g filter="url(#soften)">${rays.join('')}</g>
      <path transform="translate(790 700)" fill="#ffffff" d="M0-62Q7-7 62 0Q7 7 0 62Q-7 7-62 0Q-7-7 0-62Z"/>
    </g>`;
}

const SKY = `
  <radialGradient id="sky" cx="0.45" cy="0.6" r="0.8">
    <stop offset="0" stop-color="#0c2c3c"/><stop offset="0.6" stop-color="#0c1030"/><stop offset="1" stop-color="#07080b"/>
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#sky)"/>`;

const LAYERS_BY_FILE_NAME = {
  'icon.png': SKY + createMark(1),
  'icon-background.png': SKY,
  'icon-foreground.png': createMark(ADAPTIVE_SCALE),
  'icon-monochrome.png': createMark(ADAPTIVE_SCALE, '#ffffff'),
};

/** Draws the app icon's layers into `assets/`. The foreground layer is also the splash image. */
async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, layers] of Object.entries(LAYERS_BY_FILE_NAME)) {
    await page.setContent(`<body style="margin:0"><svg width="${ICON_SIZE}" height="${ICON_SIZE}">${layers}</svg>`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
