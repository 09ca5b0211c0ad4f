import {useRef, useState, type ComponentProps} from 'react';
import {useErrorMessage} from '../../i18n/useErrorMessage';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {ConfirmSheet} from './ConfirmSheet';

interface ServerConfirmSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'children' | 'onClosed'
> {
  /** Calls the server and resolves with a success message. */
  onConfirm: () => Promise<string>;
  /** Gets that message once the sheet has closed, when it is safe to navigate. */
  onSuccess: (message: string) => void;
}

/** Closes when `onConfirm` resolves, and shows the error when it rejects. */
export function ServerConfirmSheet({
  onConfirm,
  onSuccess,
  onClose,
  ...props
}: ServerConfirmSheetProps) {
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const isRequesting = useRef(false);
  const successMessage = useRef<string>(undefined);

  function handleClose() {
    if (!isRequesting.current) {
      onClose();
    }
  }

  async function handleConfirm() {
    isRequesting.current = true;
    try {
      successMessage.current = await onConfirm();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRequesting.current = false;
    }
  }

  function handleClosed() {
    setErrorMessage(undefined);
    if (successMessage.current !== undefined) {
      onSuccess(successMessage.current);
      successMessage.current = undefined;
    }
  }

  return (
    <ConfirmSheet
      {...props}
      onConfirm={handleConfirm}
      onClose={handleClose}
      onClosed={handleClosed}>
      <ErrorBanner message={errorMessage} />
    </ConfirmSheet>
  );
}
