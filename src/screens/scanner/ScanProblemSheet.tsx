import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components';
import type {ScanResult} from './findScannedOrder';

export type ScanProblem = Exclude<ScanResult, {type: 'found'}>;

interface ScanProblemSheetProps {
  problem: ScanProblem | undefined;
  onOpenOrder: (orderId: string) => void;
  onSearch: () => void;
  onScanAgain: () => void;
}

export function ScanProblemSheet({
  problem,
  onOpenOrder,
  onSearch,
  onScanAgain,
}: ScanProblemSheetProps) {
  const {t} = useTranslation();
  const sheetProps = {visible: problem !== undefined, onClose: onScanAgain};

  if (problem?.type === 'otherBranch') {
    return (
      <ConfirmSheet
        {...sheetProps}
        icon="store-outline"
        title={t('scanner.otherBranch.title', {branch: problem.branchName})}
        message={t('scanner.otherBranch.message')}
        confirmLabel={t('scanner.otherBranch.open')}
        onConfirm={() => onOpenOrder(problem.orderId)}
        cancelLabel={t('scanner.scanAgain')}
      />
    );
  }
  const type = problem?.type ?? 'notKilau';
  return (
    <ConfirmSheet
      {...sheetProps}
      icon={type === 'notOnPhone' ? 'cloud-off-outline' : 'qrcode-remove'}
      tone="warning"
      title={t(`scanner.${type}.title`)}
      message={t(`scanner.${type}.message`)}
      confirmLabel={t('scanner.scanAgain')}
      onConfirm={onScanAgain}
      secondaryAction={{label: t('scanner.searchInstead'), onPress: onSearch}}
      cancelLabel={t('common.close')}
    />
  );
}
