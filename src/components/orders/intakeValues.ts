import {
  getBusinessTime,
  parseQuantity,
  toTimestamp,
  type OrderDetails,
  type TimeZone,
} from '@kilau/domain';

type IntakeDetails = Omit<OrderDetails, 'rackLocation'>;

/** The form values of `IntakeFields`. An empty string is an unset field. */
export interface IntakeValues {
  dueDate: string;
  /** `HH:mm` in the branch's time zone. */
  dueTime: string;
  pieceCount: string;
  fragrance: string;
  note: string;
}

export function toDueValues(
  due: Pick<OrderDetails, 'dueDate' | 'dueAt'>,
  timeZone: TimeZone,
) {
  return {
    dueDate: due.dueDate,
    dueTime: due.dueAt === null ? '' : getBusinessTime(due.dueAt, timeZone),
  };
}

export function toIntakeValues(
  details: IntakeDetails,
  timeZone: TimeZone,
): IntakeValues {
  return {
    ...toDueValues(details, timeZone),
    pieceCount: String(details.pieceCount ?? ''),
    fragrance: details.fragrance ?? '',
    note: details.note,
  };
}

export function toIntakeDetails(
  values: IntakeValues,
  timeZone: TimeZone,
): IntakeDetails {
  return {
    dueDate: values.dueDate,
    dueAt:
      values.dueTime === ''
        ? null
        : toTimestamp(values.dueDate, values.dueTime, timeZone),
    pieceCount: parseQuantity(values.pieceCount),
    fragrance: values.fragrance || null,
    note: values.note.trim(),
  };
}
