import {
  applyMutation,
  type Mutation,
  type MutationContext,
  type MutationResult,
} from '@kilau/domain';

import type {RecordCache} from '../cache/RecordCache';
import {
  type AnyRecord,
  createRecordMaps,
  forEachRecord,
  type RecordKind,
  type RecordTypes,
  setRecord,
} from '../cache/recordKinds';

interface Evaluation {
  /** Each record that the mutation read, or looked for and did not find. */
  reads: {kind: RecordKind; id: string; record: AnyRecord | undefined}[];
  result: MutationResult;
}

/** The outbox's effect on the cached records. */
export class Overlay {
  /** The records that the applied mutations created or changed. */
  records = createRecordMaps();
  private readonly evaluations = new WeakMap<Mutation, Evaluation>();

  constructor(private readonly cache: RecordCache) {}

  /** The record as the user sees it. */
  getRecord<Kind extends RecordKind>(
    kind: Kind,
    id: string,
  ): RecordTypes[Kind] | undefined {
    return this.records[kind].get(id) ?? this.cache.records[kind].get(id);
  }

  /** Returns the effect that `mutation` would have, and changes nothing. */
  evaluate(
    mutation: Mutation,
    uploader: MutationContext['uploader'],
  ): Evaluation {
    const reads: Evaluation['reads'] = [];
    const createGetter =
      <Kind extends RecordKind>(kind: Kind) =>
      (id: string) => {
        const record = this.getRecord(kind, id);
        reads.push({kind, id, record});
        return record;
      };
    const business = this.getRecord('businesses', this.cache.scope.businessId);
    const result = applyMutation(mutation, {
      uploader,
      business: business ?? {employeesCanCorrectOrders: false},
      getBranch: createGetter('branches'),
      getService: createGetter('services'),
      getCustomer: createGetter('customers'),
      getOrder: createGetter('orders'),
      getExpense: createGetter('expenses'),
      getDrawerEvent: createGetter('drawerEvents'),
    });
    return {reads, result};
  }

  /**
   * Applies `mutation` on top. Its previous result is reused when it would read
   * the same objects, so a replay is cheap and keeps the records' identity.
   */
  apply(mutation: Mutation): MutationResult {
    let evaluation = this.evaluations.get(mutation);
    if (evaluation === undefined || this.isStale(evaluation)) {
      // Permission was checked when the mutation was saved, and it stays
      // visible to whoever uses the phone next.
      evaluation = this.evaluate(mutation, {
        id: mutation.memberId,
        role: 'owner',
        branchId: null,
      });
      this.evaluations.set(mutation, evaluation);
    }
    if (evaluation.result.applied) {
      forEachRecord(evaluation.result.changes, (kind, record) =>
        setRecord(this.records, kind, record.id, record),
      );
    }
    return evaluation.result;
  }

  /** Replaces the overlay with the effect of `mutations`. */
  replay(mutations: readonly Mutation[]) {
    this.records = createRecordMaps();
    mutations.forEach(mutation => this.apply(mutation));
  }

  private isStale({reads}: Evaluation) {
    return reads.some(
      ({kind, id, record}) => this.getRecord(kind, id) !== record,
    );
  }
}
