import {useNavigation} from '@react-navigation/native';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {useToast} from '../feedback/Toast';
import {useDiscardGuard} from './useDiscardGuard';

/**
 * Submits `form` with `save`, which calls the server. Success closes the screen;
 * a failure keeps the values. Pass the result to `ServerFormScreen`.
 */
export function useServerForm<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<void>,
) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const {discardSheet, allowLeave} = useDiscardGuard(form.formState.isDirty);

  function closeScreen(toastMessage: string) {
    allowLeave();
    showToast(toastMessage);
    // The user may have left while the request was in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const handleSave = form.handleSubmit(async values => {
    try {
      await save(values);
      closeScreen(t('common.saved'));
    } catch (error) {
      form.setError('root', {message: getErrorMessage(error)});
    }
  });

  return {
    handleSave,
    closeScreen,
    discardSheet,
    errorMessage: form.formState.errors.root?.message,
  };
}

export type ServerForm = ReturnType<typeof useServerForm>;
