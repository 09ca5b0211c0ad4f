import type {Mutation, MutationErrorCode} from '@kilau/domain';
import pg from 'pg';
import type {Database, Identity} from '../../../database/database';
import {idSchema} from '../../../schemas/common';
import {mutationSchema} from '../mutationSchemas';
import type {PushResponse, PushResult} from '../schemas';
import {Batch} from './Batch';
import {buildBatchWrites} from './buildBatchWrites';
import {loadStoredState} from './loadStoredState';

interface PushEntry {
  id: string;
  /** `null` when the entry is invalid. */
  mutation: Mutation | null;
}

/** The SQLSTATE classes of data exceptions and constraint violations. */
const INVALID_DATA_CODE = /^(22|23)/;

function isInvalidDataError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    INVALID_DATA_CODE.test(error.code ?? '')
  );
}

function parseEntry(input: {id: string}, serverTime: string): PushEntry {
  const mutation = mutationSchema.safeParse(input).data ?? null;
  if (mutation && Date.parse(mutation.occurredAt) > Date.parse(serverTime)) {
    mutation.occurredAt = serverTime;
  }
  return {id: input.id, mutation};
}

function toResult(id: string, errorCode: MutationErrorCode | null): PushResult {
  return errorCode
    ? {id, syncState: 'failed', errorCode}
    : {id, syncState: 'synced'};
}

function pushInOneTransaction(
  database: Database,
  identity: Identity,
  entries: PushEntry[],
): Promise<PushResponse> {
  const mutations = entries.flatMap(entry => entry.mutation ?? []);
  const mutationIds = entries.flatMap(
    ({id, mutation}) => mutation?.id ?? idSchema.safeParse(id).data ?? [],
  );
  return database.runPipelinedWrite(
    identity,
    transaction => loadStoredState(transaction, mutations, mutationIds),
    (transaction, state) => {
      const batch = new Batch(transaction, state);
      const results = entries.map(({id, mutation}) =>
        toResult(id, batch.apply(id, mutation)),
      );
      return {
        writes: buildBatchWrites(batch),
        result: {
          epoch: transaction.epoch,
          results,
          services: batch.services.getUpdated(),
          customers: batch.customers.getAll(),
          orders: batch.orders.getAll(),
          expenses: batch.expenses.getAll(),
          drawerEvents: batch.drawerEvents.getAll(),
        },
      };
    },
  );
}

function mergeById<Item extends {id: string}>(first: Item[], second: Item[]) {
  return [
    ...new Map([...first, ...second].map(item => [item.id, item])).values(),
  ];
}

function mergeResponses(first: PushResponse, second: PushResponse) {
  return {
    epoch: second.epoch,
    results: [...first.results, ...second.results],
    services: mergeById(first.services, second.services),
    customers: mergeById(first.customers, second.customers),
    orders: mergeById(first.orders, second.orders),
    expenses: mergeById(first.expenses, second.expenses),
    drawerEvents: mergeById(first.drawerEvents, second.drawerEvents),
  };
}

/** When PostgreSQL rejects the data, halves the batch to isolate the cause. */
async function pushEntries(
  database: Database,
  identity: Identity,
  entries: PushEntry[],
): Promise<PushResponse> {
  try {
    return await pushInOneTransaction(database, identity, entries);
  } catch (error) {
    if (!isInvalidDataError(error)) {
      throw error;
    }
  }
  if (entries.length <= 1) {
    const invalidEntries = entries.map(({id}) => ({id, mutation: null}));
    return pushInOneTransaction(database, identity, invalidEntries);
  }
  const middleIndex = Math.floor(entries.length / 2);
  return mergeResponses(
    await pushEntries(database, identity, entries.slice(0, middleIndex)),
    await pushEntries(database, identity, entries.slice(middleIndex)),
  );
}

/** Applies `inputs` in sequence. An invalid one fails without the others. */
export function pushMutations(
  database: Database,
  identity: Identity,
  inputs: {id: string}[],
): Promise<PushResponse> {
  const serverTime = new Date().toISOString();
  const entries = inputs.map(input => parseEntry(input, serverTime));
  return pushEntries(database, identity, entries);
}
