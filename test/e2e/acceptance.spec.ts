import { expect } from '@playwright/test';

import { CAMERA_IMAGE_PATH } from './support/chromium';
import { APP_URL, CAMERA, pairWithBlender, readKeys, test } from './support/fixtures';
import { changeInPanel, pressControl, readCenterColor, tapSlider } from './support/operator';

test('check 3: scanning the add-on’s code saves a host and shows the camera’s view', async ({
  page,
  blender,
}) => {
  await blender.call('show_sidebar');
  await blender.call('save_pairing_code', CAMERA_IMAGE_PATH);
  await page.goto(APP_URL);
  await pressControl(page, /^3-day free trial/);

  await pressControl(page, 'Scan pairing code');

  await expect.poll(() => readCenterColor(page)).toBe('red');
  await page.reload();
  await expect(page.getByText(/^127\.0\.0\.1:\d+/)).toBeVisible();
});

test('check 6: at scale 10, 0.1 m along X moves the scene camera 1 unit along X', async ({
  page,
  blender,
}) => {
  await pairWithBlender(page, blender);
  await expect.poll(() => readCenterColor(page)).toBe('red');
  await changeInPanel(page, 'Motion', () => page.getByLabel('Scene units per metre').fill('10'));

  await page.keyboard.press('ArrowRight');

  await expect
    .poll(() => blender.call('get_property', `${CAMERA}.location`))
    .toEqual([1, 0, 0].map((value) => expect.closeTo(value, 4)));
  await expect.poll(() => readCenterColor(page)).toBe('gray');
});

test('check 8: recording frames 10 to 40 leaves the other keys, and lists a take 10–40', async ({
  page,
  blender,
}) => {
  await blender.call('set_frames', 1, 101, 1);
  await blender.call('insert_keys', CAMERA, 'location', 0, [
    [1, 0],
    [25, 2],
    [50, 5],
    [90, 10],
  ]);
  const startX = await blender.call<number>('evaluate_curve', CAMERA, 'location', 0, 10);
  await pairWithBlender(page, blender);
  await tapSlider(page, 'Scrub bar', 0.39);
  await expect(page.getByLabel('Current frame')).toHaveValue('40');
  await changeInPanel(page, 'Tools', () => pressControl(page, 'Set out frame here'));
  await tapSlider(page, 'Scrub bar', 0.09);
  await expect(page.getByLabel('Current frame')).toHaveValue('10');

  await pressControl(page, 'Record');
  await pressControl(page, 'Start recording');
  await pressControl(page, 'Takes');

  await expect(page.getByText(/^10–40 · Replace/)).toBeVisible();
  const takeKeys = Array.from({ length: 31 }, (_, index) => [10 + index, expect.closeTo(startX, 4)]);
  expect([...(await readKeys(blender, CAMERA))]).toEqual([[1, 0], ...takeKeys, [50, 5], [90, 10]]);
});

test('check 11: picking the second camera shows its name and its view', async ({ page, blender }) => {
  await blender.call('add_camera', 'Reverse', [0, 0, 0], [90, 0, 180]);
  await blender.call('add_colored_box', 'Blue', '#0000ff', [0, -3, -0.5], [1, 1, 1]);
  await pairWithBlender(page, blender);

  await pressControl(page, 'Cameras');
  await pressControl(page, /^Reverse/, 'radio');

  await expect(page.getByRole('button', { name: 'Camera: Reverse' })).toBeVisible();
  await expect.poll(() => readCenterColor(page)).toBe('blue');
});
