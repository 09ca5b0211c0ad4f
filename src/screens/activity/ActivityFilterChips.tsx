import {ACTIVITY_KINDS, type ActivityKind} from '@kilau/domain';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  DateRangeSheet,
  OptionSheet,
  type DateRange,
} from '../../components';
import {
  BranchFilterSheet,
  useBranchFilterName,
} from '../../components/sheets/BranchFilterSheet';
import {useFormat} from '../../context';
import {selectBranches, selectMembers} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import {ACTIVITY_APPEARANCE} from './activityAppearance';

export interface ActivityFilter {
  branchId?: string;
  memberId?: string;
  kind?: ActivityKind;
  range?: DateRange;
}

interface ActivityFilterChipsProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

const ALL = 'all';

export function ActivityFilterChips({
  filter,
  onChange,
}: ActivityFilterChipsProps) {
  const {branchId, memberId, kind, range} = filter;
  const {t} = useTranslation();
  const format = useFormat();
  const members = useAppSelector(selectMembers);
  const branchCount = useAppSelector(selectBranches).length;
  const branchName = useBranchFilterName(branchId);
  const [openSheet, setOpenSheet] = useState<keyof ActivityFilter>();

  const changeFilter = (changes: ActivityFilter) =>
    onChange({...filter, ...changes});
  const getChipProps = (field: keyof ActivityFilter) => ({
    selected: filter[field] !== undefined,
    trailingIcon: 'menu-down' as const,
    onPress: () => setOpenSheet(field),
  });
  const getSheetProps = (field: keyof ActivityFilter) => ({
    visible: openSheet === field,
    onClose: () => setOpenSheet(undefined),
  });

  return (
    <>
      <ChipRow scrollable>
        {branchCount > 1 && (
          <Chip {...getChipProps('branchId')} label={branchName} />
        )}
        <Chip
          {...getChipProps('memberId')}
          label={
            members.find(({id}) => id === memberId)?.displayName ??
            t('activity.person')
          }
        />
        <Chip
          {...getChipProps('range')}
          label={
            range ? format.dateRange(range.from, range.to) : t('activity.dates')
          }
        />
        <Chip
          {...getChipProps('kind')}
          label={kind ? t(`activity.kind.${kind}`) : t('activity.type')}
        />
      </ChipRow>
      <BranchFilterSheet
        {...getSheetProps('branchId')}
        branchId={branchId}
        onChange={value => changeFilter({branchId: value})}
      />
      <OptionSheet
        {...getSheetProps('memberId')}
        title={t('activity.person')}
        options={[
          {value: ALL, label: t('activity.everyone')},
          ...members.map(({id, displayName, role, active}) => ({
            value: id,
            label: displayName,
            description: t(active ? `common.role.${role}` : 'common.inactive'),
          })),
        ]}
        value={memberId ?? ALL}
        onChange={value =>
          changeFilter({memberId: value === ALL ? undefined : value})
        }
      />
      <DateRangeSheet
        {...getSheetProps('range')}
        value={range}
        onChange={value => changeFilter({range: value})}
        onClear={range && (() => changeFilter({range: undefined}))}
      />
      <OptionSheet<ActivityKind | typeof ALL>
        {...getSheetProps('kind')}
        title={t('activity.type')}
        options={[
          {value: ALL, label: t('common.all'), icon: 'history'},
          ...ACTIVITY_KINDS.map(value => ({
            value,
            label: t(`activity.kind.${value}`),
            icon: ACTIVITY_APPEARANCE[value].icon,
          })),
        ]}
        value={kind ?? ALL}
        onChange={value =>
          changeFilter({kind: value === ALL ? undefined : value})
        }
      />
    </>
  );
}
