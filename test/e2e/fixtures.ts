import { test as baseTest, expect, type Page } from '@playwright/test';

import { collectPageProblems } from '../../scripts/support/page-problems';

/** Fails any test during which the page logs an error or a warning, or requests anything but the dev server. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = collectPageProblems(page);
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

export { expect };

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}
