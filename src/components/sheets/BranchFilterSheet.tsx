import {useTranslation} from 'react-i18next';
import {selectBranches} from '../../store/business/selectors';
import {useAppSelector} from '../../store/hooks';
import type {SheetProps} from './BottomSheet';
import {OptionSheet} from './OptionSheet';

const ALL_BRANCHES = 'all';

interface BranchFilterSheetProps extends SheetProps {
  /** `undefined` stands for all branches. */
  branchId: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

export function useBranchFilterName(branchId: string | undefined): string {
  const {t} = useTranslation();
  const branches = useAppSelector(selectBranches);
  return (
    branches.find(({id}) => id === branchId)?.name ?? t('common.allBranches')
  );
}

/** Chooses one branch, which may be inactive, or all of them. */
export function BranchFilterSheet({
  branchId,
  onChange,
  ...sheetProps
}: BranchFilterSheetProps) {
  const {t} = useTranslation();
  const branches = useAppSelector(selectBranches);
  return (
    <OptionSheet
      {...sheetProps}
      title={t('common.branch')}
      options={[
        {value: ALL_BRANCHES, label: t('common.allBranches')},
        ...branches.map(({id, name, active}) => ({
          value: id,
          label: name,
          description: active ? undefined : t('common.inactive'),
        })),
      ]}
      value={branchId ?? ALL_BRANCHES}
      onChange={value => onChange(value === ALL_BRANCHES ? undefined : value)}
    />
  );
}
