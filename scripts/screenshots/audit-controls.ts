import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'tab', 'switch', 'slider', 'checkbox', 'radio', 'textbox'] as const;

/** Returns a description of every exposed control that has no label, is too small or extends past a side edge. */
export async function auditControls(page: Page): Promise<string[]> {
  const problems: string[] = [];
  for (const role of CONTROL_ROLES) {
    const controls = await page.getByRole(role).evaluateAll((elements) =>
      elements.map((element) => {
        const { width, height, left, right } = element.getBoundingClientRect();
        const label = element.getAttribute('aria-label') ?? element.textContent;
        return { label, width, height, isOutside: left < -1 || right > innerWidth + 1 };
      }),
    );
    for (const { label, width, height, isOutside } of controls) {
      if (!label) problems.push(`A ${role} has no label.`);
      if (isOutside) problems.push(`${role} "${label}" extends past the window.`);
      if (Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
        problems.push(`${role} "${label}" is only ${Math.round(width)} × ${Math.round(height)}.`);
      }
    }
  }
  return problems;
}
