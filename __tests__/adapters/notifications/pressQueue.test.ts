import {expect, it, vi} from 'vitest';

import {createPressQueue} from '../../../src/adapters/notifications/pressQueue';

it('delivers the press that launched the app to the first subscriber', () => {
  const queue = createPressQueue();
  const handler = vi.fn();

  queue.publish({target: 'dueToday'});
  queue.subscribe(handler);

  expect(handler.mock.calls).toEqual([[{target: 'dueToday'}]]);
});

it('does not repeat a delivered press for a later subscriber', () => {
  const queue = createPressQueue();
  const laterHandler = vi.fn();

  queue.publish({target: 'dueToday'});
  queue.subscribe(() => {});
  queue.subscribe(laterHandler);

  expect(laterHandler).not.toHaveBeenCalled();
});
