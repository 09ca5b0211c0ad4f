import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import {useAdapters} from '../../context';
import {BluetoothPrinterScreen} from './BluetoothPrinterScreen';

export function PrinterScreen() {
  const {t} = useTranslation();
  const {printer} = useAdapters();

  if (printer.isSupported) {
    return <BluetoothPrinterScreen />;
  }
  return (
    <Screen title={t('printer.title')}>
      <EmptyState
        icon="export-variant"
        title={t('printer.unsupported.title')}
        message={t('printer.unsupported.message')}
      />
    </Screen>
  );
}
