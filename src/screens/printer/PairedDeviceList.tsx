import {useTranslation} from 'react-i18next';
import type {
  PrinterDevice,
  PrinterErrorCode,
} from '../../adapters/printer/Printer';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  ListRow,
  SkeletonList,
} from '../../components';
import {useAdapters} from '../../context';
import {useFailureDescription} from './printFailure';
import type {PairedDevices} from './usePairedDevices';

interface PairedDeviceListProps extends PairedDevices {
  selectedAddress: string | undefined;
  onSelect: (device: PrinterDevice) => void;
  onRetry: () => unknown;
}

function DeviceListFailure({
  errorCode,
  onRetry,
}: {
  errorCode: PrinterErrorCode;
  onRetry: () => unknown;
}) {
  const {t} = useTranslation();
  const {settingsAction, ...content} = useFailureDescription(errorCode);
  return (
    <Card padded={false}>
      <EmptyState {...content} tone="warning" action={settingsAction}>
        <Button variant="link" title={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Card>
  );
}

export function PairedDeviceList({
  devices,
  errorCode,
  selectedAddress,
  onSelect,
  onRetry,
}: PairedDeviceListProps) {
  const {t} = useTranslation();
  const {printer} = useAdapters();
  const handleOpenSettings = () => printer.openBluetoothSettings();

  if (errorCode) {
    return <DeviceListFailure errorCode={errorCode} onRetry={onRetry} />;
  }
  if (!devices) {
    return <SkeletonList rowCount={2} />;
  }
  if (devices.length === 0) {
    return (
      <Card padded={false}>
        <EmptyState
          icon="printer-search"
          title={t('printer.noDevices.title')}
          message={t('printer.noDevices.message')}
          action={{
            label: t('printer.bluetoothSettings'),
            onPress: handleOpenSettings,
          }}
        />
      </Card>
    );
  }
  return (
    <ListGroup>
      {devices.map(device => (
        <ListRow
          key={device.address}
          icon="printer-pos-outline"
          tone={device.address === selectedAddress ? 'primary' : 'neutral'}
          title={device.name}
          subtitle={device.address}
          checked={device.address === selectedAddress}
          onPress={() => onSelect(device)}
        />
      ))}
      <ListRow
        icon="bluetooth"
        title={t('printer.pairAnother')}
        titleColor="primaryText"
        onPress={handleOpenSettings}
      />
    </ListGroup>
  );
}
