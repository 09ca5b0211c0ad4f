import {useTranslation} from 'react-i18next';
import {useToast} from '../../components';
import {useAdapters} from '../../context';

/** Returns a function that opens the share sheet and reports a failure to do so. */
export function useShareText() {
  const {t} = useTranslation();
  const {sharing} = useAdapters();
  const showToast = useToast();
  return (title: string, text: string) =>
    sharing
      .shareText({title, text})
      .catch(() => showToast(t('diagnostics.shareFailed'), 'danger'));
}
