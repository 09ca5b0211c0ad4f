import type {
  Mutation,
  MutationContext,
  MutationType,
  RecordChanges,
} from '../types/mutation';

/** Returns the changed records, or throws a `MutationRejection`. */
export type MutationHandler<Type extends MutationType> = (
  mutation: Mutation<Type>,
  context: MutationContext,
) => Partial<RecordChanges>;

export type MutationEnvelope = Pick<Mutation, 'id' | 'memberId' | 'occurredAt'>;

/** Returns `record` with the defined `changes`, or `null` if none differs. */
export function mergeChanges<Target extends object>(
  record: Target,
  changes: Partial<NoInfer<Target>>,
): Target | null {
  const changedEntries = Object.entries(changes).filter(
    ([key, value]) =>
      value !== undefined && value !== record[key as keyof Target],
  );
  return changedEntries.length === 0
    ? null
    : {...record, ...Object.fromEntries(changedEntries)};
}
