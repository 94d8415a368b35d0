import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium, type Browser } from '@playwright/test';

import { auditControls } from './audit-controls';
import type { Tour } from './tour';
import { WINDOW_PROFILES } from './windows';
import { getChromiumLaunchOptions } from '../support/chromium';
import { collectPageProblems } from '../support/page-problems';
import { openPreview, startPreviewServer } from '../support/preview';

const OUTPUT_DIRECTORY = 'output/screenshots';
const TOURS_DIRECTORY = path.join(__dirname, 'tours');
const HIDE_DEV_BADGE_CSS = '.__expo_fast_refresh { display: none; }';
const TRANSITION_WAIT_MS = 900;
const ACTION_TIMEOUT_MS = 120_000;

const { values: options, positionals: tourNamePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    window: { type: 'string', multiple: true, default: Object.keys(WINDOW_PROFILES) },
    scenario: { type: 'string', multiple: true, default: [] },
    scale: { type: 'string', default: '1' },
  },
});

async function loadTours(): Promise<Tour[]> {
  const modules: { TOURS: Tour[] }[] = await Promise.all(
    readdirSync(TOURS_DIRECTORY).map((fileName) => import(path.join(TOURS_DIRECTORY, fileName))),
  );
  const tours = modules.flatMap((tourModule) => tourModule.TOURS);
  if (tourNamePrefixes.length === 0) return tours;
  return tours.filter((tour) => tourNamePrefixes.some((prefix) => tour.name.startsWith(prefix)));
}

/** Runs `tour` in a fresh browser context and resolves to the problems that it met. */
async function runTour(browser: Browser, tour: Tour, windowName: string): Promise<string[]> {
  const profile = WINDOW_PROFILES[windowName];
  if (!profile) throw new Error(`Unknown --window ${windowName}. Use ${Object.keys(WINDOW_PROFILES).join(', ')}.`);
  const outputDirectory = path.join(OUTPUT_DIRECTORY, windowName);
  mkdirSync(outputDirectory, { recursive: true });

  const page = await browser.newPage({
    viewport: { width: profile.width, height: profile.height },
    deviceScaleFactor: Number(options.scale),
    reducedMotion: tour.hasMotion ? 'no-preference' : 'reduce',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = collectPageProblems(page);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: profile.insets });

  async function captureState(stateName: string): Promise<void> {
    await page.waitForTimeout(TRANSITION_WAIT_MS);
    await page.screenshot({
      path: path.join(outputDirectory, `${tour.name}-${stateName}.png`),
      style: HIDE_DEV_BADGE_CSS,
    });
    problems.push(...(await auditControls(page)).map((problem) => `${stateName}: ${problem}`));
  }

  try {
    await openPreview(page, ...(tour.scenarios ?? []), ...options.scenario);
    await tour.visitStates({
      page,
      captureState,
      pressControl: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    });
  } catch (error) {
    problems.push(String(error));
    await captureState('failure');
  } finally {
    await page.close();
  }
  return problems.filter((problem) => !tour.expectedProblem?.test(problem));
}

/** Usage: `npm run capture:screenshots -- [TOUR_NAME_PREFIX…] [--window NAME]… [--scenario NAME]… [--scale NUMBER]` */
async function captureScreenshots(): Promise<void> {
  const stopServer = await startPreviewServer();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const tour of await loadTours()) {
      for (const windowName of options.window) {
        const problems = await runTour(browser, tour, windowName);
        console.log([`${windowName}/${tour.name}`, ...problems].join('\n  '));
        if (problems.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
    stopServer();
  }
}

void captureScreenshots();
