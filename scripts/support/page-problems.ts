import type { Page } from '@playwright/test';

import { PREVIEW_PORT } from './preview';

/** Messages of SwiftShader and of libraries' web builds, which no change to the app can prevent. */
const LIBRARY_MESSAGES = [
  /GL Driver Message/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props/,
  /useNativeDriver/,
  /could not find scrollable ref/,
  /Reduced motion setting is enabled/,
];

/** Returns a list that grows with every error or warning of `page`, and every request to another host. */
export function collectPageProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(`Uncaught ${error.stack}`));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !LIBRARY_MESSAGES.some((pattern) => pattern.test(message.text()))) problems.push(message.text());
  });
  page.on('request', (request) => {
    const { protocol, host, href } = new URL(request.url());
    if (protocol.startsWith('http') && host !== `localhost:${PREVIEW_PORT}`) problems.push(`Requested ${href}`);
  });
  return problems;
}
