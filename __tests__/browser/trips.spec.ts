import { expect, test, type Page } from '@playwright/test';

import { clickButton, createCase, resetServer, signUp } from './preview';

test.beforeEach(({ page }) => resetServer(page));

async function dragFirstStopOverSecond(page: Page) {
  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  await page.mouse.down();
  await page.getByTestId('dragged-stop').waitFor();
  const target = await handles.last().boundingBox();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 3, { steps: 20 });
  // The list picks the drop index on an animation frame, and then moves the second row up.
  await expect.poll(async () => (await handles.last().boundingBox()).y).toBeLessThan(target.y);
  await page.mouse.up();
}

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

  await dragFirstStopOverSecond(page);

  await expect(page.getByTestId('stop-title')).toHaveText(['Bridge', 'Asylum']);
});
