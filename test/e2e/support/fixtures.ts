import { expect, type Page, test as baseTest } from '@playwright/test';

import { pairByLink } from './operator';
import { type RemoteBlender, startBlender } from './remote-blender';

export const APP_URL = process.env.DOLLYHAND_APP_URL!;
export const CAMERA = 'objects["Camera"]';

export const test = baseTest.extend<{ blender: RemoteBlender }, { sharedBlender: RemoteBlender }>({
  sharedBlender: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern
    async ({}, provide) => {
      const blender = startBlender();
      await provide(blender);
      await blender.quit();
    },
    { scope: 'worker' },
  ],
  /** A level camera at the origin, which faces a red box. */
  async blender({ sharedBlender }, provide) {
    await sharedBlender.call('reset_scene');
    await sharedBlender.call('add_colored_box', 'Red', '#ff0000', [0, 3, -0.25], [0.5, 0.5, 0.5]);
    await sharedBlender.call('start_listening');
    await provide(sharedBlender);
  },
  async page({ page }, provide) {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export async function pairWithBlender(page: Page, blender: RemoteBlender) {
  await pairByLink(page, APP_URL, await blender.call('get_pairing_url'));
  await expect(page.getByLabel(/^Capture [1-9]/)).toBeVisible();
}

export async function readKeys(blender: RemoteBlender, path: string, dataPath = 'location', index = 0) {
  return new Map(await blender.call<[number, number][]>('read_key_pairs', path, dataPath, index));
}
