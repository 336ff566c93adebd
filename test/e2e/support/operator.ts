/** What a user does in the app. */
import type { Page } from '@playwright/test';

type Role = 'button' | 'radio' | 'checkbox' | 'switch';

export function pressControl(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  return page.getByRole(role, { name, exact: true }).click();
}

export async function pairByLink(page: Page, appUrl: string, pairingLink: string): Promise<void> {
  await page.goto(pairingLink.replace('dollyhand://', appUrl));
  await pressControl(page, /^3-day free trial/);
  await pressControl(page, 'Pair');
  await page.getByLabel('Camera view').waitFor();
}

export async function changeInPanel(page: Page, panel: string, change: () => Promise<void>): Promise<void> {
  await pressControl(page, panel);
  await change();
  await pressControl(page, 'Close');
}

/** Pushes a stick ahead and leaves the pointer down. */
export async function pushStick(page: Page, name: string): Promise<void> {
  const { x, y, width, height } = (await page.getByLabel(name).boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y, { steps: 4 });
}

export async function tapSlider(page: Page, name: string, fraction: number): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  const { width, height } = (await slider.boundingBox())!;
  const thumbRadius = 10;
  await slider.click({ position: { x: thumbRadius + (width - 2 * thumbRadius) * fraction, y: height / 2 } });
}

/** The strongest colour in the middle of the picture, or `gray`. */
export function readCenterColor(page: Page): Promise<string> {
  return page
    .getByLabel('Camera view')
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d')!;
      context.drawImage(canvas, -canvas.width / 2, -canvas.height / 2);
      const channels = [...context.getImageData(0, 0, 1, 1).data.slice(0, 3)];
      const strongest = Math.max(...channels);
      return strongest - Math.min(...channels) < 40
        ? 'gray'
        : ['red', 'green', 'blue'][channels.indexOf(strongest)]!;
    });
}
