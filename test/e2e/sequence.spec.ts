import { expect, type Page } from '@playwright/test';

import { CAMERA, pairWithBlender, readKeys, test } from './support/fixtures';
import { changeInPanel, pressControl, pushStick, tapSlider } from './support/operator';

/** Does `perform` in a take that has just been started, and waits for it to reach its out frame. */
async function finishTake(page: Page, perform: () => Promise<void>) {
  await page.getByText('REC', { exact: true }).waitFor();
  await perform();
  await page.getByRole('button', { name: 'Review' }).waitFor();
}

async function nudgePhone(page: Page, key: string, count: number) {
  for (let index = 0; index < count; index += 1) await page.keyboard.press(key);
}

test('a three-shot sequence is shot from the app alone', async ({ page, blender }, testInfo) => {
  await blender.call('set_frames', 1001, 1288, 1001);
  await blender.call('add_camera', 'Mid', [0, 1, 0]);
  await blender.call('add_camera', 'Close', [0, 2, 0]);
  for (const [shot, frame, camera] of [
    ['Wide', 1001, 'Camera'],
    ['Medium', 1097, 'Mid'],
    ['Tight', 1193, 'Close'],
  ]) {
    await blender.call('add_camera_marker', shot, frame, camera);
  }
  const readCameraY = async () => (await blender.call<number[]>('get_property', `${CAMERA}.location`))[1]!;
  await pairWithBlender(page, blender);

  await test.step('fly away on the sticks, and return to a mark', async () => {
    await nudgePhone(page, 'ArrowDown', 10);
    await expect.poll(readCameraY).toBeCloseTo(-1, 4);
    await changeInPanel(page, 'Tools', async () => {
      await pressControl(page, /^Wide/, 'radio');
      await pressControl(page, 'Save a mark here');
      await pressControl(page, 'Thumb sticks', 'switch');
    });
    await pushStick(page, 'Dolly and truck stick');
    await expect.poll(readCameraY).toBeGreaterThan(0);
    await page.mouse.up();
    await changeInPanel(page, 'Tools', () => pressControl(page, /^Mark 1/));
    await expect.poll(readCameraY).toBeCloseTo(-1, 4);
  });

  await test.step('record three takes, which end 0.1, 0.2 and 0.3 to the right', async () => {
    for (const number of [1, 2, 3]) {
      await pressControl(page, number === 1 ? 'Record' : 'Go again');
      await finishTake(page, () => nudgePhone(page, 'ArrowRight', number));
    }
  });

  await test.step('pick the second, and smooth it', () =>
    changeInPanel(page, 'Takes', async () => {
      await pressControl(page, /^Camera T02/);
      await pressControl(page, 'Use');
      await tapSlider(page, 'Smoothing', 0.9);
      await expect(page.getByLabel('Path before and after smoothing')).toBeVisible();
      await expect.poll(() => blender.call('list_take_smoothings')).toEqual([0, 90, 0]);
    }));

  await test.step('add a focus pass', async () => {
    await changeInPanel(page, 'Tools', async () => {
      await pressControl(page, 'Tap to focus', 'switch');
      for (const pass of ['Position', 'Rotation', 'Focus']) await pressControl(page, pass, 'checkbox');
    });
    await pressControl(page, 'Record');
    await pressControl(page, 'Start recording');
    await finishTake(page, () => page.getByLabel('Camera view').click());
  });

  await test.step('record the other two shots', async () => {
    await changeInPanel(page, 'Tools', async () => {
      for (const pass of ['Position', 'Rotation', 'Focus']) await pressControl(page, pass, 'checkbox');
    });
    for (const [shot, camera] of [
      [/^Medium/, 'Mid'],
      [/^Tight/, 'Close'],
    ] as const) {
      await changeInPanel(page, 'Tools', () => pressControl(page, shot, 'radio'));
      await page.getByRole('button', { name: `Camera: ${camera}` }).waitFor();
      await pressControl(page, 'Record');
      await finishTake(page, () => nudgePhone(page, 'ArrowLeft', 1));
    }
  });

  await blender.call('save_file', testInfo.outputPath('sequence.blend'));
  await blender.call('open_file', testInfo.outputPath('sequence.blend'));

  const wide = [...(await readKeys(blender, CAMERA)).values()];
  expect([wide.length, wide[0], wide.at(-1)]).toEqual([96, expect.closeTo(0, 3), expect.closeTo(0.2, 3)]);
  expect(Math.max(...wide.slice(1).map((x, index) => x - wide[index]!))).toBeLessThan(0.055);
  const focus = await readKeys(blender, `${CAMERA}.data`, 'dof.focus_distance');
  expect([focus.get(1001), focus.get(1096)]).toEqual([10, expect.closeTo(3.75, 2)]);
  expect((await readKeys(blender, 'objects["Mid"]')).get(1192)).toBeCloseTo(-0.1, 3);
  expect((await readKeys(blender, 'objects["Close"]')).get(1288)).toBeCloseTo(-0.1, 3);
});
