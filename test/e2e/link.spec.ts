import { expect } from '@playwright/test';

import { APP_URL, pairWithBlender, test } from './support/fixtures';
import { pressControl, readCenterColor } from './support/operator';

test('a typed address connects once the artist allows its code', async ({ page, blender }) => {
  const port = new URL(await blender.call('get_pairing_url')).searchParams.get('port');
  await page.goto(APP_URL);
  await pressControl(page, /^3-day free trial/);
  await pressControl(page, 'Enter address');
  await page.getByRole('textbox', { name: 'Address' }).fill(` 127,0,0,1:${port}`);
  await pressControl(page, 'Connect');

  await blender.call('allow_phone', await page.getByText(/^\d{4}$/).textContent());

  await expect.poll(() => readCenterColor(page)).toBe('red');
});

test('a take cut by a lost network is listed after reconnecting over the frozen frame', async ({
  page,
  blender,
}) => {
  await pairWithBlender(page, blender);
  await pressControl(page, 'Record');
  await expect(page.getByLabel('Current frame')).toHaveValue(/10[2-9]\d/);

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  expect(await readCenterColor(page)).toBe('red');
  await page.context().setOffline(false);
  await pressControl(page, 'Takes');

  await expect(page.getByText('Camera T01')).toBeVisible();
});

test('the picture stays when the phone is turned', async ({ page, blender }) => {
  await pairWithBlender(page, blender);
  await expect.poll(() => readCenterColor(page)).toBe('red');
  await blender.call('freeze_soon', 2);

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByLabel('Camera view')).toHaveCSS('width', '390px');
  expect(await readCenterColor(page)).toBe('red');
});
