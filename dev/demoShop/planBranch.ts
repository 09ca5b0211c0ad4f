import {
  addDays,
  compareText,
  createDrawerClosing,
  getCashEntries,
  getDrawerShifts,
  type Mutation,
} from '@kilau/domain';
import {TestShop} from '@kilau/domain/testing';

import {addMinutes, BranchPlan, type BranchSetup} from './BranchPlan';
import {EXPENSES} from './content';
import {planOrder, type Incident} from './planOrder';

const DAY_COUNT = 31;
const OPENING_FLOAT = 300_000;
const DRAWER_DIFFERENCES = [0, 0, 0, 0, 0, 0, -2_000, -10_000, 500];

/** The incidents of a day's first orders, by the day's age. */
const INCIDENTS_BY_AGE: Record<number, Incident[]> = {
  1: ['refundDue', 'reversal'],
  2: ['correction'],
  4: ['overdue', 'overdue'],
  6: ['overdue', 'unpaidHandover'],
  8: ['uncollected', 'refundedVoid'],
  10: ['uncollected', 'unpaidHandover'],
  13: ['uncollected', 'reversal'],
  19: ['refundedVoid', 'correction'],
};

function planDay(plan: BranchPlan, date: string) {
  const {branch, averageDailyOrderCount, now, random} = plan.setup;
  const branchId = branch.id;
  // Before 09:00, today starts at midnight, so that it always has orders.
  const isEarly = now < plan.getTimestamp(date, '09:00');
  const openedAt = plan.getTimestamp(date, isEarly ? '00:00' : '07:30');
  const endTime = Math.min(
    Date.parse(now),
    Date.parse(plan.getTimestamp(date, '19:30')),
  );
  const minuteCount = (endTime - Date.parse(openedAt)) / 60_000;
  const addShare = (share: number) => addMinutes(openedAt, minuteCount * share);

  plan.addMutation(openedAt, 'drawer.open', {
    branchId,
    amount: OPENING_FLOAT,
    note: '',
  });
  const isWeekend = [0, 6].includes(new Date(date).getUTCDay());
  const orderCount =
    averageDailyOrderCount + random.getInteger(-3, 2) + (isWeekend ? 4 : 0);
  const incidents = INCIDENTS_BY_AGE[plan.getAgeInDays(date)] ?? [];
  for (let orderIndex = 0; orderIndex < orderCount; orderIndex++) {
    const share = (orderIndex + random.getInteger(2, 9) / 10) / orderCount;
    planOrder(plan, addShare(share), incidents[orderIndex]);
  }
  if (plan.getAgeInDays(date) % 2 === 0) {
    plan.addMutation(addShare(0.6), 'expense.create', {
      branchId,
      method: 'cash',
      ...random.pickItem(EXPENSES),
    });
  }
  if (plan.getAgeInDays(date) % 7 === 3) {
    plan.addMutation(addShare(0.9), 'drawer.cashOut', {
      branchId,
      amount: 200_000,
      note: 'Bank deposit',
    });
  }
}

/** A close lists its shift's cash entries, so it needs the records so far. */
function planDrawerClose(plan: BranchPlan, replica: TestShop, date: string) {
  const records = replica.getRecords();
  const [shift] = getDrawerShifts(
    records.drawerEvents,
    getCashEntries(records),
  );
  if (shift) {
    const closing = createDrawerClosing(shift);
    const difference = plan.setup.random.pickItem(DRAWER_DIFFERENCES);
    plan.addMutation(plan.getTimestamp(date, '20:00'), 'drawer.close', {
      branchId: plan.setup.branch.id,
      amount: closing.expectedAmount + difference,
      note: '',
      closing,
    });
  }
}

/** Returns a month of one branch's work, oldest first. Today's drawer stays open. */
export function planBranch(setup: BranchSetup): Mutation[] {
  const plan = new BranchPlan(setup);
  const replica = new TestShop(setup);
  const today = plan.getDate(setup.now);
  const sortMutations = () =>
    plan.mutations.sort((left, right) =>
      compareText(left.occurredAt, right.occurredAt),
    );

  const applyDay = (date: string) =>
    sortMutations()
      .filter(({occurredAt}) => plan.getDate(occurredAt) === date)
      .forEach(mutation => replica.applyMutation(mutation));

  for (let ageInDays = DAY_COUNT - 1; ageInDays >= 0; ageInDays--) {
    const date = addDays(today, -ageInDays);
    planDay(plan, date);
    applyDay(date);
    if (date !== today) {
      planDrawerClose(plan, replica, date);
      // Only the close is new: applying a mutation twice has no second effect.
      applyDay(date);
    }
  }
  return sortMutations();
}
