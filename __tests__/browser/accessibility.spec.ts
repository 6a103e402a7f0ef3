import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { createCase, resetServer, signUp } from './preview';

/** The control that opens each screen, in order. */
const SIGNED_OUT_STEPS = [
  ['button', 'Accept'],
  ['button', 'Use my location'],
  ['button', 'List cases in view'],
  ['tab', 'Nearby'],
  ['tab', 'Trips'],
  ['tab', 'Saved'],
  ['button', 'Sign in'],
] as const;

const SIGNED_IN_STEPS = [
  ['tab', 'Profile'],
  ['button', 'Submit a case'],
  ['button', 'Close'],
  ['tab', 'Nearby'],
  ['button', 'Mothman Statue'],
  ['button', 'Add to Trip'],
  ['button', 'Close'],
  ['button', 'Comments'],
] as const;

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function checkScreens(page: Page, steps: readonly (readonly ['button' | 'tab', string])[]) {
  for (const [role, name] of steps) {
    await page.getByRole(role, { name }).last().click();
    // A phone has no hover state.
    await page.mouse.move(0, 0);
    // Polling lets a fade finish, during which text has less contrast.
    await expect.poll(() => findSeriousViolations(page), `after "${name}"`).toEqual([]);
  }
}

test.beforeEach(({ page }) => resetServer(page));

for (const colorScheme of ['light', 'dark'] as const) {
  test(`has no serious axe violation on the main screens in ${colorScheme}`, async ({ page }) => {
    await createCase(page, { title: 'Mothman Statue' });
    await page.emulateMedia({ colorScheme });
    await page.goto('/');

    await checkScreens(page, SIGNED_OUT_STEPS);
    await signUp(page, 'reader@lorepike.test');
    await checkScreens(page, SIGNED_IN_STEPS);
  });
}
