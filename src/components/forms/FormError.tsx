import {useFormState, type Control, type FieldValues} from 'react-hook-form';
import {ErrorBanner} from '../feedback/ErrorBanner';

/** Shows the error that was set with `setError('root', …)`. */
export function FormError<Values extends FieldValues>({
  control,
}: {
  control: Control<Values>;
}) {
  const message = useFormState({control}).errors.root?.message;
  return <ErrorBanner message={message} />;
}
