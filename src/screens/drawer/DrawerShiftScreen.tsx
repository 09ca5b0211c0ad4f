import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {selectShiftByOpeningId} from '../../store/drawer/selectors';
import {useAppSelector} from '../../store/hooks';
import {CashEntryList} from './CashEntryList';
import {ClosedShift} from './ClosedShift';

export function DrawerShiftScreen({
  navigation,
  route,
}: ScreenProps<'DrawerShift'>) {
  const {t} = useTranslation();
  const shift = useAppSelector(state =>
    selectShiftByOpeningId(state, route.params.openingId),
  );

  if (!shift) {
    return (
      <Screen title={t('drawer.summary')}>
        <EmptyState
          icon="cash-register"
          tone="neutral"
          title={t('drawer.shiftNotFound')}
          action={{label: t('common.back'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (shift.close) {
    return <ClosedShift shift={shift} close={shift.close} />;
  }
  return (
    <Screen
      scrollable={false}
      title={t('drawer.entries')}
      subtitle={t('drawer.entryCount', {count: shift.uncountedEntries.length})}>
      <CashEntryList entries={shift.uncountedEntries} />
    </Screen>
  );
}
