import {expect, it} from 'vitest';
import {calculateDue} from './turnaround';

const EVENING_IN_JAKARTA = '2026-09-15T13:00:00.000Z';
const buildRegular = estimatedDays => ({estimatedDays, turnaroundHours: null});
const buildExpress = turnaroundHours => ({estimatedDays: 5, turnaroundHours});

it('is due when the slowest service is', () => {
  expect(
    calculateDue(
      [buildRegular(1), buildRegular(3)],
      EVENING_IN_JAKARTA,
      'Asia/Jakarta',
    ),
  ).toEqual({dueDate: '2026-09-18', dueAt: null});
});

it('gives an express order a due time, past midnight too', () => {
  expect(
    calculateDue([buildExpress(6)], EVENING_IN_JAKARTA, 'Asia/Jakarta'),
  ).toEqual({dueDate: '2026-09-16', dueAt: '2026-09-15T19:00:00.000Z'});
});

it('has no due time when a regular service outlasts the express one', () => {
  expect(
    calculateDue(
      [buildExpress(3), buildRegular(2)],
      EVENING_IN_JAKARTA,
      'Asia/Jakarta',
    ),
  ).toEqual({dueDate: '2026-09-17', dueAt: null});
});
