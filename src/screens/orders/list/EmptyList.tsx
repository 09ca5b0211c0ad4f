import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  BranchDownloadState,
  EmptyState,
  SkeletonList,
} from '../../../components';
import {useTheme} from '../../../context';
import {useAppSelector} from '../../../store/hooks';
import {selectLastSyncedAt} from '../../../store/sync/selectors';

interface EmptyListProps {
  /** True while a filter or a search text is set. */
  isNarrowed: boolean;
  isLoading: boolean;
  onClear: () => void;
}

export function EmptyList({isNarrowed, isLoading, onClear}: EmptyListProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();
  const isDownloaded = useAppSelector(
    state => selectLastSyncedAt(state) !== null,
  );

  function renderContent() {
    if (!isDownloaded) {
      return <BranchDownloadState skeleton={<SkeletonList />} />;
    }
    if (isLoading) {
      return <SkeletonList />;
    }
    return isNarrowed ? (
      <EmptyState
        icon="text-search"
        title={t('orders.noMatches.title')}
        message={t('orders.noMatches.message')}
        action={{label: t('orders.noMatches.action'), onPress: onClear}}
      />
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title={t('orders.empty')}
        action={{
          label: t('dashboard.hint.takeOrder'),
          onPress: () => navigation.navigate('NewOrder'),
        }}
      />
    );
  }

  return <View style={tw`pt-4`}>{renderContent()}</View>;
}
