import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  IconButton,
  Screen,
  Section,
  SegmentedControl,
  SwitchRow,
  useToast,
} from '../../components';
import {useAdapters} from '../../context';
import {PAPER_WIDTHS} from '../../services/printing/PaperWriter';
import {
  loadPrinterSettings,
  savePrinterSettings,
  type PrinterSettings,
} from '../../services/printing/printerSettings';
import {PairedDeviceList} from './PairedDeviceList';
import {useDocumentPrinting} from './useDocumentPrinting';
import {usePairedDevices} from './usePairedDevices';
import {useTestPage} from './useTestPage';

export function BluetoothPrinterScreen() {
  const {t} = useTranslation();
  const {recordStorage} = useAdapters();
  const showToast = useToast();
  const {reloadDevices, ...pairedDevices} = usePairedDevices();
  const {printDocument, printingSheets} = useDocumentPrinting();
  const [settings, setSettings] = useState(() =>
    loadPrinterSettings(recordStorage),
  );
  const testPage = useTestPage(settings);

  function updateSettings(changes: Partial<PrinterSettings>) {
    const updatedSettings = {...settings, ...changes};
    if (savePrinterSettings(recordStorage, updatedSettings)) {
      setSettings(updatedSettings);
    } else {
      showToast(t('errors.storage_failed'), 'danger');
    }
  }

  return (
    <Screen
      title={t('printer.title')}
      subtitle={settings.device?.name}
      actions={
        <IconButton
          icon="refresh"
          label={t('printer.refresh')}
          onPress={reloadDevices}
        />
      }
      onRefresh={reloadDevices}
      footer={
        <Button
          icon="printer-outline"
          title={t('printer.printTestPage')}
          disabled={!settings.device}
          onPress={() => printDocument(testPage)}
        />
      }>
      <Section title={t('printer.pairedDevices')}>
        <PairedDeviceList
          {...pairedDevices}
          selectedAddress={settings.device?.address}
          onSelect={device => updateSettings({device})}
          onRetry={reloadDevices}
        />
      </Section>
      <Section title={t('printer.paperWidth')}>
        <Card>
          <SegmentedControl
            label={t('printer.paperWidth')}
            options={PAPER_WIDTHS.map(width => ({
              value: width,
              label: t('printer.millimetres', {width}),
            }))}
            value={settings.paperWidth}
            onChange={paperWidth => updateSettings({paperWidth})}
          />
        </Card>
      </Section>
      <Section title={t('printer.afterSaving')}>
        <Card>
          <SwitchRow
            label={t('printer.autoReceipt')}
            value={settings.printsReceiptAfterSaving}
            onChange={printsReceiptAfterSaving =>
              updateSettings({printsReceiptAfterSaving})
            }
          />
          <SwitchRow
            label={t('printer.autoTag')}
            value={settings.printsTagAfterSaving}
            onChange={printsTagAfterSaving =>
              updateSettings({printsTagAfterSaving})
            }
          />
        </Card>
      </Section>
      {printingSheets}
    </Screen>
  );
}
