import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, EmptyState, IconButton, Screen} from '../../components';
import {useAdapters, useTheme} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import {findScannedOrder} from './findScannedOrder';
import {ScanProblemSheet, type ScanProblem} from './ScanProblemSheet';
import {useCameraAccess} from './useCameraAccess';
import {Viewfinder} from './Viewfinder';

export function ScannerScreen({navigation}: ScreenProps<'Scanner'>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {linkOpener, scanner} = useAdapters();
  const dispatch = useAppDispatch();
  const {cameraStatus, requestCamera, reportCameraError} = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const [problem, setProblem] = useState<ScanProblem>();
  // The camera reports a code several times a second, faster than state updates.
  const isPaused = useRef(false);

  function handleOpenOrder(orderId: string) {
    setProblem(undefined);
    navigation.replace('OrderDetail', {orderId});
  }

  function handleSearch() {
    setProblem(undefined);
    navigation.navigate('Tabs', {screen: 'Orders'}, {pop: true});
  }

  function handleScanAgain() {
    setProblem(undefined);
    isPaused.current = false;
  }

  async function handleScan(code: string) {
    if (isPaused.current) {
      return;
    }
    isPaused.current = true;
    setIsSearching(true);
    const result = await dispatch(findScannedOrder(code));
    setIsSearching(false);
    if (result.type !== 'found') {
      setProblem(result);
    } else if (navigation.isFocused()) {
      handleOpenOrder(result.orderId);
    }
  }

  if (cameraStatus === 'denied' || cameraStatus === 'failed') {
    return (
      <Screen title={t('scanner.title')}>
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t(`scanner.${cameraStatus}.title`)}
          message={t(`scanner.${cameraStatus}.message`)}
          action={
            cameraStatus === 'denied'
              ? {
                  label: t('scanner.openSettings'),
                  onPress: () => linkOpener.openAppSettings(),
                }
              : undefined
          }>
          <Button
            variant="link"
            title={t('common.retry')}
            onPress={requestCamera}
          />
          <Button
            variant="link"
            title={t('scanner.searchInstead')}
            onPress={handleSearch}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      wide
      scrollable={false}
      title={t('scanner.title')}
      actions={
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
      footer={
        <Button
          variant="secondary"
          icon="magnify"
          title={t('scanner.searchInstead')}
          onPress={handleSearch}
        />
      }>
      <View style={tw`flex-1 overflow-hidden bg-backdrop`}>
        {cameraStatus === 'ready' && (
          <scanner.CameraView
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onError={reportCameraError}
          />
        )}
        <Viewfinder isSearching={isSearching} />
      </View>
      <ScanProblemSheet
        problem={problem}
        onOpenOrder={handleOpenOrder}
        onSearch={handleSearch}
        onScanAgain={handleScanAgain}
      />
    </Screen>
  );
}
