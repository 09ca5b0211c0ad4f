import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, type SheetProps} from '../../components';
import {useFailureDescription, type PrintFailure} from './printFailure';

interface PrintFailureSheetProps extends SheetProps {
  failure: PrintFailure;
  onRetry: () => unknown;
}

export function PrintFailureSheet({
  failure,
  onRetry,
  ...sheetProps
}: PrintFailureSheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {settingsAction, ...content} = useFailureDescription(failure);

  function handleChoosePrinter() {
    sheetProps.onClose();
    navigation.navigate('Printer');
  }

  if (failure === 'notSelected') {
    return (
      <ConfirmSheet
        {...sheetProps}
        {...content}
        confirmLabel={t('printer.choose')}
        onConfirm={handleChoosePrinter}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      {...content}
      tone="warning"
      confirmLabel={t('common.retry')}
      onConfirm={onRetry}
      secondaryAction={
        failure === 'unreachable'
          ? {label: t('printer.choose'), onPress: handleChoosePrinter}
          : settingsAction
      }
      cancelLabel={t('common.close')}
    />
  );
}
