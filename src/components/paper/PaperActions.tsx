import {useTranslation} from 'react-i18next';
import {useAdapters} from '../../context/AdaptersContext';
import {useTheme} from '../../context/ThemeContext';
import {Button} from '../controls/Button';
import {ErrorBanner} from '../feedback/ErrorBanner';
import {Row} from '../layout/Row';

interface PaperActionsProps {
  onPrint: () => unknown;
  onShare: () => unknown;
  hasShareFailed: boolean;
}

/** The footer of a screen that shows a `Paper`. */
export function PaperActions({
  onPrint,
  onShare,
  hasShareFailed,
}: PaperActionsProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {printer} = useAdapters();
  return (
    <>
      <ErrorBanner
        message={hasShareFailed ? t('receipt.shareFailed') : undefined}
      />
      <Row>
        <Button
          variant="secondary"
          icon="printer-outline"
          title={t('common.print')}
          // iOS prints from the share sheet.
          onPress={printer.isSupported ? onPrint : onShare}
          style={tw`flex-1`}
        />
        <Button
          icon="share-variant-outline"
          title={t('common.share')}
          onPress={onShare}
          style={tw`flex-1`}
        />
      </Row>
    </>
  );
}
