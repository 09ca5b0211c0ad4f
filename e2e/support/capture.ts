import path from 'node:path';
import {expect, test, type Page} from '@playwright/test';
import axe from 'axe-core';
import {applyFontScale} from './fontScale';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');

const CONTRAST_AND_NAMING_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
];

const MAX_SETTLE_FRAME_COUNT = 120;
const STABLE_FRAME_COUNT = 8;

/** Resolves when the DOM has stopped changing, or after a limit for looping animations. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ([maxFrameCount, requiredFrameCount]) => {
      await document.fonts.ready;
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => (stableFrameCount = 0));
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      for (let frameIndex = 0; frameIndex < maxFrameCount; frameIndex++) {
        await new Promise(requestAnimationFrame);
        if (++stableFrameCount >= requiredFrameCount) {
          break;
        }
      }
      observer.disconnect();
    },
    [MAX_SETTLE_FRAME_COUNT, STABLE_FRAME_COUNT] as const,
  );
}

async function findViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  return page.evaluate(async rules => {
    const pageAxe = (window as typeof window & {axe: typeof axe}).axe;
    const {violations} = await pageAxe.run({
      runOnly: rules,
      resultTypes: ['violations'],
    });
    return violations.flatMap(({id, nodes}) =>
      nodes.map(
        node => `${id}: ${node.any[0]?.message} ${node.html.slice(-160)}`,
      ),
    );
  }, CONTRAST_AND_NAMING_RULES);
}

/** Writes build/screenshots/PROJECT/NAME.png and checks the screen with axe. */
export async function captureScreen(
  page: Page,
  name: string,
  fontScale: number,
) {
  await waitUntilSettled(page);
  const restoreFontScale = await applyFontScale(page, fontScale);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
  });
  await restoreFontScale();
  expect
    .soft(await findViolations(page), `accessibility violations in ${name}`)
    .toEqual([]);
}
