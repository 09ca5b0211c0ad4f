import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Card,
  CountTile,
  EmptyState,
  IconTile,
  Text,
} from '../../../components';
import {useFormat, useTheme} from '../../../context';
import type {ImportKind} from '../../../navigation/types';
import type {ImportOutcome} from './useImport';

export interface ImportSummaryProps {
  kind: ImportKind;
  outcome: ImportOutcome;
  /** A button at the end of the card. */
  action: ReactNode;
}

export function ImportSummary({kind, outcome, action}: ImportSummaryProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();
  const {createdCount, skippedCount, errors, sheetName, ignoredColumns} =
    outcome.result;

  if (outcome.isSaved) {
    return (
      <Card>
        <EmptyState
          icon="check-circle-outline"
          tone="success"
          title={t(`transfer.import.${kind}.saved`, {
            count: createdCount,
            total: format.number(createdCount),
          })}
          message={t(
            errors.length > 0
              ? 'transfer.import.fixAndRepeat'
              : 'transfer.import.savedMessage',
          )}
        />
        {action}
      </Card>
    );
  }
  return (
    <View style={tw`gap-3`}>
      <Card>
        <View style={tw`flex-row items-center gap-3`}>
          <IconTile icon="file-table-outline" tone="success" />
          <View style={tw`flex-1`}>
            <Text variant="subtitle" numberOfLines={2}>
              {outcome.file.name}
            </Text>
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {sheetName === null
                ? t('transfer.import.notSaved')
                : t('transfer.import.sheetNotSaved', {sheetName})}
            </Text>
          </View>
        </View>
        <View style={tw`flex-row gap-2`}>
          <CountTile
            label={t('transfer.import.new')}
            count={createdCount}
            tone="success"
          />
          <CountTile
            label={t('transfer.import.existing')}
            count={skippedCount}
            tone="neutral"
          />
          <CountTile
            label={t('transfer.import.problems')}
            count={errors.length}
            tone="danger"
          />
        </View>
        {action}
      </Card>
      {createdCount === 0 && (
        <Banner tone="primary" message={t('transfer.import.nothingNew')} />
      )}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="neutral"
          message={t('transfer.import.ignoredColumns', {
            titles: ignoredColumns.map(title => `“${title}”`).join(', '),
          })}
        />
      )}
    </View>
  );
}
