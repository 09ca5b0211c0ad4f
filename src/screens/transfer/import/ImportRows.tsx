import {formatPhoneNumber, LIMITS} from '@kilau/domain';
import {useTranslation} from 'react-i18next';
import {Badge, ListRow, Text} from '../../../components';
import {useFormat} from '../../../context';
import {formatTurnaround} from '../../../utils/serviceText';
import type {ImportResult} from './useImport';

export type RowProblem = ImportResult['errors'][number];
export type PreviewRow = ImportResult['previewRows'][number];

export function ProblemRow({
  problem: {rowNumber, errorCode, value},
}: {
  problem: RowProblem;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const row = t('transfer.import.row', {rowNumber});
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="danger"
      title={value ? `${row} · “${value}”` : row}>
      <Text variant="caption" color="secondaryText">
        {t(`transfer.import.problem.${errorCode}`, {
          ...LIMITS,
          maxPrice: format.rupiah(LIMITS.unitPrice),
        })}
      </Text>
    </ListRow>
  );
}

export function RecordRow({row}: {row: PreviewRow}) {
  const {t} = useTranslation();
  const format = useFormat();

  function getDetails() {
    if ('phone' in row) {
      return [
        row.phone ? formatPhoneNumber(row.phone) : t('transfer.import.noPhone'),
        row.address,
      ];
    }
    return [
      `${format.rupiah(row.price)}/${t(`common.unit.${row.unit}`)}`,
      formatTurnaround(row, format),
    ];
  }

  return (
    <ListRow
      title={row.name}
      subtitle={getDetails().filter(Boolean).join(' · ')}
      trailing={
        <Badge
          tone={row.isSkipped ? 'neutral' : 'success'}
          label={t(
            row.isSkipped ? 'transfer.import.existing' : 'transfer.import.new',
          )}
        />
      }
    />
  );
}
