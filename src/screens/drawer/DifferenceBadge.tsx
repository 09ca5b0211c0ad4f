import {useTranslation} from 'react-i18next';
import {Badge} from '../../components';
import {useFormat} from '../../context';

/** `difference` is counted less expected cash. */
export function DifferenceBadge({difference}: {difference: number}) {
  const {t} = useTranslation();
  const amount = useFormat().rupiah(Math.abs(difference));
  if (difference === 0) {
    return <Badge tone="success" icon="check" label={t('drawer.balanced')} />;
  }
  return difference < 0 ? (
    <Badge tone="danger" label={t('drawer.short', {amount})} />
  ) : (
    <Badge tone="warning" label={t('drawer.over', {amount})} />
  );
}
