import {
  countDaysBetween,
  getBusinessDate,
  toTimestamp,
  type Branch,
  type Customer,
  type Mutation,
  type MutationPayloads,
  type MutationType,
  type Service,
} from '@kilau/domain';
import {buildMutation} from '@kilau/domain/testing';

import type {Random} from './random';

export interface BranchSetup {
  branch: Branch;
  ownerId: string;
  /** They work on alternate days. */
  cashierIds: string[];
  services: Service[];
  customers: Customer[];
  deviceCode: string;
  averageDailyOrderCount: number;
  /** Nothing is planned after this timestamp. */
  now: string;
  random: Random;
}

export function addMinutes(timestamp: string, minuteCount: number): string {
  return new Date(Date.parse(timestamp) + minuteCount * 60_000).toISOString();
}

/** Collects the mutations of one branch, in any sequence. */
export class BranchPlan {
  readonly mutations: Mutation[] = [];
  private readonly orderCountsByDate = new Map<string, number>();

  constructor(readonly setup: BranchSetup) {}

  getDate(timestamp: string): string {
    return getBusinessDate(timestamp, this.setup.branch.timeZone);
  }

  getTimestamp(date: string, time: string): string {
    return toTimestamp(date, time, this.setup.branch.timeZone);
  }

  getAgeInDays(date: string): number {
    return countDaysBetween(date, this.getDate(this.setup.now));
  }

  takeSequenceNumber(date: string): number {
    const sequenceNumber = (this.orderCountsByDate.get(date) ?? 0) + 1;
    this.orderCountsByDate.set(date, sequenceNumber);
    return sequenceNumber;
  }

  /** Returns the mutation's id. The author defaults to that day's cashier. */
  addMutation<Type extends MutationType>(
    occurredAt: string,
    type: Type,
    payload: MutationPayloads[Type],
    authorId?: string,
  ): string {
    const {cashierIds, now} = this.setup;
    const ageInDays = this.getAgeInDays(this.getDate(occurredAt));
    const memberId = authorId ?? cashierIds[ageInDays % cashierIds.length];
    const mutation = buildMutation(type, payload, {memberId, occurredAt});
    if (occurredAt <= now) {
      this.mutations.push(mutation as Mutation);
    }
    return mutation.id;
  }
}
