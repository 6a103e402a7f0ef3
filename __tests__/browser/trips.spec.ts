import { expect, test, type Page } from '@playwright/test';

import { createCase } from './preview';

const EMAIL = 'driver@lorepike.test';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function signUp(page: Page) {
  await page.getByLabel('Email').fill(EMAIL);
  await clickButton(page, 'Send code');
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  const response = await page.request.post(`${process.env.CONTROL_URL}/last-code`, {
    data: { email: EMAIL },
  });
  await codeField.fill((await response.json()).code);
  await clickButton(page, 'Skip for now');
}

test('reorders the stops of a new trip by drag', async ({ page }) => {
  await createCase(page, { title: 'Asylum', lat: 39.4, lng: -82.1 });
  await createCase(page, { title: 'Bridge', lat: 39.6, lng: -82.1 });
  await page.goto('/');
  await clickButton(page, 'Accept');
  await clickButton(page, 'Use my location');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await clickButton(page, 'New Trip');
  await signUp(page);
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
