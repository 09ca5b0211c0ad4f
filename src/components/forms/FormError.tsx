import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {Banner} from '../feedback/Banner';

/** Shows the error that was set with `setError('root', …)`. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const message = useFormState({control}).errors.root?.message;
  return message ? <Banner tone="danger" message={message} /> : null;
}
