import type {DrawerShift} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  ListGroup,
  Screen,
  Section,
  SkeletonList,
  useSheet,
} from '../../components';
import {useFormat} from '../../context';
import type {ScreenProps} from '../../navigation/types';
import {selectCurrentBranch} from '../../store/business/selectors';
import {
  selectDrawerShifts,
  selectOpenShift,
} from '../../store/drawer/selectors';
import {useAppSelector} from '../../store/hooks';
import {selectIsOwner} from '../../store/session/selectors';
import {selectLastSyncedAt} from '../../store/sync/selectors';
import {useSyncNow} from '../../store/sync/useSyncNow';
import {CashSheet} from './CashSheet';
import {ClosedShiftRow} from './ClosedShiftRow';
import {OpenShift} from './OpenShift';

export function DrawerScreen({navigation}: ScreenProps<'Drawer'>) {
  const {t} = useTranslation();
  const {today} = useFormat();
  const syncNow = useSyncNow();
  const branch = useAppSelector(selectCurrentBranch);
  const isOwner = useAppSelector(selectIsOwner);
  const shifts = useAppSelector(selectDrawerShifts);
  const openShift = useAppSelector(selectOpenShift);
  const isDownloading =
    useAppSelector(selectLastSyncedAt) === null && shifts.length === 0;
  const [cashSheet, openCashSheet] = useSheet(CashSheet);

  // An employee sees no figures of another day.
  const isListed = ({close}: DrawerShift) =>
    close !== null && (isOwner || close.businessDate === today);
  const closedShifts = shifts.filter(isListed);

  const closedState = isDownloading ? (
    <SkeletonList rowCount={3} />
  ) : (
    <Card>
      <EmptyState
        icon="cash-register"
        title={t('drawer.closedTitle')}
        message={t('drawer.closedMessage')}
      />
    </Card>
  );

  return (
    <Screen
      title={t('drawer.title')}
      subtitle={branch.name}
      onRefresh={syncNow}
      footer={
        openShift ? (
          <Button
            icon="lock-outline"
            title={t('drawer.close.action')}
            onPress={() => navigation.navigate('DrawerClose')}
          />
        ) : (
          <Button
            icon="lock-open-variant-outline"
            title={t('drawer.sheet.open.title')}
            onPress={() =>
              openCashSheet({
                kind: 'open',
                suggestedAmount: shifts[0]?.opening.amount,
              })
            }
          />
        )
      }>
      {openShift ? (
        <OpenShift
          shift={openShift}
          onMoveCash={kind => openCashSheet({kind})}
        />
      ) : (
        closedState
      )}
      {closedShifts.length > 0 && (
        <Section title={t('drawer.earlierShifts')}>
          <ListGroup>
            {closedShifts.map(shift => (
              <ClosedShiftRow key={shift.opening.id} shift={shift} />
            ))}
          </ListGroup>
        </Section>
      )}
      {cashSheet}
    </Screen>
  );
}
