import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  type SheetProps,
} from '../../components';
import {useImageSharing} from './useImageSharing';

interface SharePaperSheetProps extends SheetProps {
  title: string;
  renderPaper: (ref: Ref<View>) => ReactNode;
}

/** Prints on iOS, whose share sheet includes AirPrint and printer makers' apps. */
export function SharePaperSheet({
  renderPaper,
  ...sheetProps
}: SharePaperSheetProps) {
  const {t} = useTranslation();
  const {paperRef, shareImage, hasFailed} = useImageSharing();
  return (
    <BottomSheet
      {...sheetProps}
      footer={
        <>
          <ErrorBanner
            message={hasFailed ? t('receipt.shareFailed') : undefined}
          />
          <Button
            icon="export-variant"
            title={t('printer.printOrShare')}
            onPress={() => shareImage(sheetProps.title)}
          />
        </>
      }>
      {renderPaper(paperRef)}
    </BottomSheet>
  );
}
