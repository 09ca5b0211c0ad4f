import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ConnectionBanner,
  ErrorBanner,
  FieldButton,
  FieldFrame,
  OptionSheet,
  Screen,
  SegmentedControl,
} from '../../../components';
import {
  BranchFilterSheet,
  useBranchFilterName,
} from '../../../components/sheets/BranchFilterSheet';
import {useFormat} from '../../../context';
import type {ScreenProps} from '../../../navigation/types';
import {selectBranches} from '../../../store/business/selectors';
import {useAppSelector} from '../../../store/hooks';
import {selectUnsentCount} from '../../../store/outbox/selectors';
import {selectIsOnline} from '../../../store/sync/selectors';
import {getPresetRanges} from '../../../utils/dateRanges';
import {EXPORT_KINDS, isDatedKind, KIND_ICONS} from '../kinds';
import {RangeFields} from './RangeFields';
import {useExport, type ExportOptions, type FileFormat} from './useExport';

const FILE_FORMATS: FileFormat[] = ['xlsx', 'csv'];

export function ExportScreen({route: {params}}: ScreenProps<'Export'>) {
  const {t} = useTranslation();
  const {thisMonth} = getPresetRanges(useFormat().today);
  const branches = useAppSelector(selectBranches);
  const isOnline = useAppSelector(selectIsOnline);
  const unsentCount = useAppSelector(selectUnsentCount);
  const {exportFile, errorMessage} = useExport();
  const [openSheet, setOpenSheet] = useState<'kind' | 'branch'>();
  const [options, setOptions] = useState<ExportOptions>({
    kind: params?.kind ?? 'orders',
    from: params?.from ?? thisMonth.from,
    to: params?.to ?? thisMonth.to,
    branchId: params?.branchId,
    fileFormat: 'xlsx',
  });
  const {kind, branchId, fileFormat} = options;
  const branchName = useBranchFilterName(branchId);
  const changeOptions = (changes: Partial<ExportOptions>) =>
    setOptions({...options, ...changes});
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen
      title={t('transfer.export.title')}
      banner={<ConnectionBanner message={t('transfer.offline')} />}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            icon="share-variant-outline"
            title={t('transfer.export.submit')}
            disabled={!isOnline}
            onPress={() => exportFile(options)}
          />
        </>
      }>
      {isOnline && unsentCount > 0 && (
        <Banner message={t('transfer.export.unsent', {count: unsentCount})} />
      )}
      <Card>
        <FieldButton
          label={t('transfer.export.data')}
          value={t(`transfer.kind.${kind}`)}
          hint={t(`transfer.kindDescription.${kind}`)}
          onPress={() => setOpenSheet('kind')}
        />
        {isDatedKind(kind) && (
          <RangeFields range={options} onChange={changeOptions} />
        )}
        {isDatedKind(kind) && branches.length > 1 && (
          <FieldButton
            label={t('common.branch')}
            value={branchName}
            onPress={() => setOpenSheet('branch')}
          />
        )}
      </Card>
      <Card>
        <FieldFrame
          label={t('transfer.export.fileFormat')}
          hint={t(`transfer.export.formatHint.${fileFormat}`)}>
          <SegmentedControl
            label={t('transfer.export.fileFormat')}
            options={FILE_FORMATS.map(value => ({
              value,
              label: t(`transfer.export.format.${value}`),
            }))}
            value={fileFormat}
            onChange={value => changeOptions({fileFormat: value})}
          />
        </FieldFrame>
      </Card>
      <OptionSheet
        visible={openSheet === 'kind'}
        title={t('transfer.export.data')}
        options={EXPORT_KINDS.map(value => ({
          value,
          label: t(`transfer.kind.${value}`),
          icon: KIND_ICONS[value],
        }))}
        value={kind}
        onChange={value => changeOptions({kind: value})}
        onClose={closeSheet}
      />
      <BranchFilterSheet
        visible={openSheet === 'branch'}
        branchId={branchId}
        onChange={value => changeOptions({branchId: value})}
        onClose={closeSheet}
      />
    </Screen>
  );
}
