import type {ValidationResult} from '@kilau/domain';
import type {Control, FieldPathByValue, FieldValues} from 'react-hook-form';

/** Binds a field to a react-hook-form value of type `Value`. */
export interface FieldBinding<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
}

/** Returns a domain validator's result, or a translated message. */
export type FieldValidator<Value, Values> = (
  value: Value,
  values: Values,
) => ValidationResult | string | undefined;
