import { expect, test } from '@playwright/test';

import { clickButton, createCase, resetServer, signUp } from './preview';

test.beforeEach(({ page }) => resetServer(page));

test('reorders the stops of a new trip by drag', async ({ page }) => {
  await createCase(page, { title: 'Asylum', lat: 39.4, lng: -82.1 });
  await createCase(page, { title: 'Bridge', lat: 39.6, lng: -82.1 });
  await page.goto('/');
  await clickButton(page, 'Accept');
  await clickButton(page, 'Use my location');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await clickButton(page, 'New Trip');
  await signUp(page, 'driver@lorepike.test');
  for (const name of [
    'Create trip',
    'Keep exploring',
    'Add stop',
    'Add Asylum',
    'Add Bridge',
    'Done',
  ]) {
    await clickButton(page, name);
  }

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await page.getByTestId('dragged-stop').waitFor();
  const target = await page
    .getByRole('button', { name: 'Add a destination' })
    .evaluate((element) => element.getBoundingClientRect().toJSON());
  await page.mouse.move(target.right - 26, target.top, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByTestId('stop-title')).toHaveText(['Bridge', 'Asylum']);
});
