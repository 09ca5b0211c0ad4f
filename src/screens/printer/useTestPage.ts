import {useTranslation} from 'react-i18next';
import type {PaperDocument} from '../../services/printing/PaperDocument';
import type {PrinterSettings} from '../../services/printing/printerSettings';
import {selectBusiness} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';

/** Shows whether the paper width is right and the printer draws QR codes. */
export function useTestPage({
  device,
  paperWidth,
}: PrinterSettings): PaperDocument {
  const {t} = useTranslation();
  const business = useAppSelector(selectBusiness);
  return {
    title: business.name,
    headerLines: [t('printer.testPage.title')],
    sections: [
      [
        {kind: 'field', label: t('printer.title'), value: device?.name ?? ''},
        {
          kind: 'field',
          label: t('printer.paperWidth'),
          value: t('printer.millimetres', {width: paperWidth}),
        },
      ],
    ],
    qrCode: {content: t('common.appName'), caption: t('printer.testPage.hint')},
  };
}
