import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Page } from '@playwright/test';

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** The first page load waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 300_000;
const SERVER_POLL_INTERVAL_MS = 500;

async function isServerRunning(): Promise<boolean> {
  return fetch(`${PREVIEW_URL}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts `npm run dev` unless it already serves `PREVIEW_PORT`. Resolves to a function that stops what it started. */
export async function startPreviewServer(): Promise<() => void> {
  if (await isServerRunning()) return () => undefined;

  const serverArguments = ['--import', 'tsx', 'scripts/start-dev-server.ts', '--port', String(PREVIEW_PORT)];
  const server = spawn(process.execPath, serverArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_UNSTABLE_HEADLESS: '1' },
  });
  while (!(await isServerRunning())) {
    if (server.exitCode !== null) throw new Error(`The dev server exited with code ${server.exitCode}.`);
    await sleep(SERVER_POLL_INTERVAL_MS);
  }
  return () => void server.kill();
}

/** Loads the preview with the given `dev/scenarios` and waits for the canvas. */
export async function openPreview(page: Page, ...scenarioNames: string[]): Promise<void> {
  const query = new URLSearchParams(scenarioNames.map((name) => ['scenario', name]));
  await page.goto(`${PREVIEW_URL}/?${query}`, { timeout: LAUNCH_TIMEOUT_MS });
  await page.getByRole('img', { name: 'Live aurora', includeHidden: true }).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}
