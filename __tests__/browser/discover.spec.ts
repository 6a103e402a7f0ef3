import { expect, test } from '@playwright/test';

import { clickPin, createCase, recordOpenedUrls, resetServer } from './preview';

test.beforeEach(({ page }) => resetServer(page));

test('goes from onboarding to Directions at the access point', async ({ page }) => {
  await createCase(page, {
    title: 'The TNT Area',
    lat: 38.9298,
    lng: -82.0762,
    accessLat: 38.9251,
    accessLng: -82.0805,
    accessNote: 'Park at the public lot on Potters Creek Road.',
  });
  const openedUrls = await recordOpenedUrls(page);

  await page.goto('/');
  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await clickPin(page, 'The TNT Area');
  await page.getByRole('button', { name: 'The TNT Area' }).click();
  await expect(page.getByText('Park at the public lot on Potters Creek Road.')).toBeVisible();
  await page.getByRole('button', { name: 'Directions' }).click();

  await expect
    .poll(() => openedUrls)
    .toEqual([expect.stringContaining('daddr=38.925100,-82.080500')]);
});
