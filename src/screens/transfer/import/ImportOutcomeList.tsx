import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {List, ListGroupItem, Text} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import {
  ProblemRow,
  RecordRow,
  type PreviewRow,
  type RowProblem,
} from './ImportRows';
import {ImportSummary, type ImportSummaryProps} from './ImportSummary';

interface ListItem {
  row: RowProblem | PreviewRow;
  isFirst: boolean;
  isLast: boolean;
}

function toGroup(rows: ListItem['row'][]): ListItem[] {
  return rows.map((row, index) => ({
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

/** The summary, every problem and, in a preview, the first valid rows. */
export function ImportOutcomeList(props: ImportSummaryProps) {
  const {outcome} = props;
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {errors, previewRows, createdCount, skippedCount} = outcome.result;
  const items = useMemo(
    () => [...toGroup(errors), ...toGroup(outcome.isSaved ? [] : previewRows)],
    [errors, previewRows, outcome.isSaved],
  );

  function getGroupTitle(row: ListItem['row']) {
    if ('errorCode' in row) {
      return t(
        outcome.isSaved
          ? 'transfer.import.savedProblemSection'
          : 'transfer.import.problemSection',
      );
    }
    const validCount = createdCount + skippedCount;
    return validCount > previewRows.length
      ? t('transfer.import.partialPreviewSection', {
          shown: previewRows.length,
          total: format.number(validCount),
        })
      : t('transfer.import.previewSection');
  }

  return (
    <List
      // A new list starts at the top, where the result is.
      key={String(outcome.isSaved)}
      data={items}
      keyExtractor={({row}) => String(row.rowNumber)}
      ListHeaderComponent={<ImportSummary {...props} />}
      renderItem={({item: {row, isFirst, isLast}}) => (
        <>
          {isFirst && (
            <Text role="heading" weight="bold" style={tw`px-0.5 pb-2 pt-4.5`}>
              {getGroupTitle(row)}
            </Text>
          )}
          <ListGroupItem isFirst={isFirst} isLast={isLast}>
            {'errorCode' in row ? (
              <ProblemRow problem={row} />
            ) : (
              <RecordRow row={row} />
            )}
          </ListGroupItem>
        </>
      )}
    />
  );
}
