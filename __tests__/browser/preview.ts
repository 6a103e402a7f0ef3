import type { Page } from '@playwright/test';
import type { Point } from 'geojson';
import type { Map as MapLibreMap } from 'maplibre-gl';

import type { Case } from '@/models/case';

export async function createCase(page: Page, overrides: Partial<Case>) {
  await page.request.post(`${process.env.CONTROL_URL}/cases`, {
    data: [overrides],
    failOnStatusCode: true,
  });
}

/** Returns the list of URLs that the app asks to open. None of them is loaded. */
export async function recordOpenedUrls(page: Page) {
  const openedUrls: string[] = [];
  await page.exposeFunction('open', (url: string) => void openedUrls.push(url));
  return openedUrls;
}

/** Waits until the map has drawn the pin, then clicks its position on the canvas. */
export async function clickPin(page: Page, title: string) {
  const container = page.locator('.maplibregl-map:visible');
  const position = await page.waitForFunction(
    ({ element, title }) => {
      const { map } = element as unknown as { map: MapLibreMap };
      const pin = map
        .queryRenderedFeatures()
        .find(({ layer, properties }) => layer.id === 'pin-disc' && properties.title === title);
      if (!pin || map.isMoving()) return undefined;
      return map.project((pin.geometry as Point).coordinates as [number, number]);
    },
    { element: await container.elementHandle(), title },
  );
  await container.click({ position: await position.jsonValue() });
}

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function signUp(page: Page, email: string) {
  await page.getByLabel('Email').fill(email);
  await clickButton(page, 'Send code');
  const codeField = page.getByLabel('Code', { exact: true });
  await codeField.waitFor();
  const response = await page.request.post(`${process.env.CONTROL_URL}/last-code`, {
    data: { email },
  });
  await codeField.fill((await response.json()).code);
  await clickButton(page, 'Skip for now');
}

export async function resetServer(page: Page) {
  await page.request.post(`${process.env.CONTROL_URL}/reset`, { failOnStatusCode: true });
}
