import {useForm, type DefaultValues, type FieldValues} from 'react-hook-form';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useAppDispatch} from '../../store/hooks';
import {saveMutation} from '../../store/outbox/thunks';
import {useMutationId} from '../../store/outbox/useMutationId';

interface MutationFormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  /** Called with valid values. */
  toMutation: (values: Values) => Parameters<typeof saveMutation>[0];
  onSaved: (mutationId: string) => void;
}

/**
 * A form that saves one mutation to the outbox, however often it is submitted.
 * A failure becomes the root error, which `FormError` shows.
 */
export function useMutationForm<Values extends FieldValues>({
  defaultValues,
  toMutation,
  onSaved,
}: MutationFormOptions<Values>) {
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const id = useMutationId();
  const form = useForm<Values>({mode: 'onTouched', defaultValues});

  const handleSave = form.handleSubmit(values => {
    const result = dispatch(saveMutation({...toMutation(values), id}));
    if (result.saved) {
      onSaved(id);
    } else {
      form.setError('root', {message: getErrorMessage(result.errorCode)});
    }
  });

  return {
    mutationId: id,
    form,
    control: form.control,
    isDirty: form.formState.isDirty,
    handleSave,
  };
}
