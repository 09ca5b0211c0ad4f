import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import type {Language} from '@kilau/domain';
import {Eta} from 'eta';
import {createOrderView} from './orderView';
import type {TrackedOrder} from './repository';
import {TRACKING_TEXT, type TrackingText} from './text';

const eta = new Eta({
  views: dirname(createRequire(import.meta.url).resolve('#views/layout.eta')),
  autoEscape: true,
  cache: true,
  rmWhitespace: true,
});

export function renderOrderPage(order: TrackedOrder): string {
  return eta.render('order', createOrderView(order));
}

export function renderMessagePage(
  messageName: keyof TrackingText['messages'],
  language: Language,
): string {
  const {messages, retry} = TRACKING_TEXT[language];
  return eta.render('message', {
    ...messages[messageName],
    language,
    retryLabel: retry,
  });
}
