import {
  createOrderLine,
  getServicePrice,
  parseQuantity,
  validateDimension,
  validateQuantity,
  validateUnitPrice,
  type OrderLine,
  type Unit,
  type ValidationResult,
} from '@kilau/domain';
import type {KeypadKey} from '../../../components';
import type {LineRequest} from './useLineEditor';

export type EntryField = 'quantity' | 'length' | 'width' | 'price';

/** What the keypad has typed. The decimal separator is always a point here. */
export interface LineEntry {
  texts: Record<EntryField, string>;
  activeField: EntryField;
  /** The next key replaces the active text, as if it were selected. */
  isReplacing: boolean;
}

const MEASUREMENT_PATTERN = /^\d{0,3}(\.\d{0,2})?$/;
const PRICE_PATTERN = /^\d{0,9}$/;

export function getMeasurementFields(unit: Unit): EntryField[] {
  return unit === 'm2' ? ['length', 'width'] : ['quantity'];
}

export function getFirstMeasurementField(unit: Unit): EntryField {
  return unit === 'm2' ? 'length' : 'quantity';
}

export function createLineEntry(
  {service, line}: LineRequest,
  branchId: string,
): LineEntry {
  return {
    texts: {
      quantity: String(line?.measuredQuantity ?? line?.quantity ?? ''),
      length: String(line?.dimensions?.length ?? ''),
      width: String(line?.dimensions?.width ?? ''),
      price: String(line?.unitPrice ?? getServicePrice(service, branchId)),
    },
    activeField: getFirstMeasurementField(service.unit),
    isReplacing: true,
  };
}

export function activateField(
  entry: LineEntry,
  activeField: EntryField,
): LineEntry {
  return {...entry, activeField, isReplacing: true};
}

function applyKey(text: string, key: KeypadKey): string {
  if (key === 'backspace') {
    return text.slice(0, -1);
  }
  return `${text}${key}`.replace(/^\./, '0.').replace(/^0+(?=\d)/, '');
}

export function pressKey(entry: LineEntry, key: KeypadKey): LineEntry {
  const {texts, activeField, isReplacing} = entry;
  const text = applyKey(
    isReplacing && key !== 'backspace' ? '' : texts[activeField],
    key,
  );
  const pattern = activeField === 'price' ? PRICE_PATTERN : MEASUREMENT_PATTERN;
  return pattern.test(text)
    ? {texts: {...texts, [activeField]: text}, activeField, isReplacing: false}
    : entry;
}

export function validateField(
  {texts}: LineEntry,
  field: EntryField,
  unit: Unit,
): ValidationResult {
  const value = parseQuantity(texts[field]);
  switch (field) {
    case 'quantity':
      return validateQuantity(value, unit);
    case 'price':
      return validateUnitPrice(value);
    case 'length':
    case 'width':
      return validateDimension(value);
  }
}

export function findInvalidField(
  entry: LineEntry,
  unit: Unit,
): EntryField | undefined {
  return [...getMeasurementFields(unit), 'price' as const].find(field =>
    validateField(entry, field, unit),
  );
}

/** Returns `null` while a field is invalid. */
export function toOrderLine(
  entry: LineEntry,
  {lineId, service}: LineRequest,
  branchId: string,
): OrderLine | null {
  if (findInvalidField(entry, service.unit)) {
    return null;
  }
  const {quantity, length, width, price} = entry.texts;
  const measurement =
    service.unit === 'm2'
      ? {length: Number(length), width: Number(width)}
      : Number(quantity);
  return createOrderLine({
    id: lineId,
    service,
    branchId,
    measurement,
    unitPrice: Number(price),
  });
}
