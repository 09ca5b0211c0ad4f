import {useState, type ComponentProps} from 'react';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {Banner} from '../feedback/Banner';
import {ConfirmSheet} from './ConfirmSheet';

/** Closes when `onConfirm` resolves, and shows the error when it rejects. */
export function ServerConfirmSheet({
  onConfirm,
  onClose,
  ...props
}: Omit<ComponentProps<typeof ConfirmSheet>, 'children'>) {
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleClose() {
    setErrorMessage(undefined);
    onClose();
  }

  async function handleConfirm() {
    try {
      await onConfirm();
      handleClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <ConfirmSheet {...props} onConfirm={handleConfirm} onClose={handleClose}>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
    </ConfirmSheet>
  );
}
