import type {ActivityEntry} from '@kilau/domain';
import {expect, it} from 'vitest';
import {i18n} from '../../../src/i18n';
import {createFormatter} from '../../../src/utils/formatter';
import {describeActivity} from '../../../src/screens/activity/describeActivity';

const format = createFormatter({
  language: 'en',
  timeZone: 'Asia/Jakarta',
  today: '2026-09-15',
});

function describeEntry(
  fields: Pick<ActivityEntry, 'kind'> & Partial<ActivityEntry>,
) {
  const entry = {
    amount: null,
    referenceAmount: null,
    subject: null,
    orderNumber: null,
    ...fields,
  };
  return describeActivity(entry, i18n.getFixedT('en'), format);
}

it('calls a negative drawer difference short, and gives the count', () => {
  expect(
    describeEntry({
      kind: 'drawerDifference',
      amount: -2_000,
      referenceAmount: 168_000,
    }),
  ).toEqual({
    title: 'Drawer Rp2,000 short',
    detail: 'Counted Rp166,000, expected Rp168,000',
  });
});

it('gives the list price before the changed price', () => {
  const {detail} = describeEntry({
    kind: 'priceChanged',
    amount: 5_000,
    referenceAmount: 7_000,
    subject: 'Wash',
  });

  expect(detail).toBe('From Rp7,000 to Rp5,000 · Wash');
});

it("translates a refund's method", () => {
  expect(
    describeEntry({kind: 'refundPaid', amount: 1_000, subject: 'cash'}).detail,
  ).toBe('Cash');
});
