import type {Locator} from '@playwright/test';

const MOVE_COUNT = 12;

/**
 * Drags a finger across the element; a negative `distance` goes left.
 * A mouse drag would not start a swipe row's responder.
 */
export async function swipeRow(row: Locator, distance = -140) {
  await row.scrollIntoViewIfNeeded();
  const bounds = await row.boundingBox();
  if (!bounds) {
    throw new Error(`Cannot swipe ${row}: it is not visible.`);
  }
  const startX = bounds.x + bounds.width / 2 - distance / 2;
  const y = bounds.y + bounds.height / 2;
  const session = await row.page().context().newCDPSession(row.page());
  for (let moveIndex = 0; moveIndex <= MOVE_COUNT; moveIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: moveIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{x: startX + (distance * moveIndex) / MOVE_COUNT, y}],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
