import {useTranslation} from 'react-i18next';
import {
  Button,
  ConnectionBanner,
  ErrorBanner,
  Screen,
} from '../../../components';
import {useFormat} from '../../../context';
import type {ScreenProps} from '../../../navigation/types';
import {useAppSelector} from '../../../store/hooks';
import {selectIsOnline} from '../../../store/sync/selectors';
import {ImportGuide} from './ImportGuide';
import {ImportOutcomeList} from './ImportOutcomeList';
import {useImport} from './useImport';

export function ImportScreen({navigation, route}: ScreenProps<'Import'>) {
  const {kind} = route.params;
  const {t} = useTranslation();
  const format = useFormat();
  const isOnline = useAppSelector(selectIsOnline);
  const {outcome, errorMessage, isUploading, previewFile, confirmImport} =
    useImport(kind);

  function openRecords() {
    if (kind === 'customers') {
      navigation.popTo('Tabs', {screen: 'Customers'});
    } else {
      navigation.popTo('ServiceList');
    }
  }

  function renderMainButton() {
    if (outcome?.isSaved) {
      return (
        <Button
          title={t(`transfer.import.${kind}.open`)}
          onPress={openRecords}
        />
      );
    }
    if (outcome && outcome.result.createdCount > 0) {
      const count = outcome.result.createdCount;
      return (
        <Button
          title={t(`transfer.import.${kind}.confirm`, {
            count,
            total: format.number(count),
          })}
          loading={isUploading}
          disabled={!isOnline}
          onPress={() => confirmImport(outcome.file)}
        />
      );
    }
    return (
      <Button
        icon="file-search-outline"
        title={t(
          outcome ? 'transfer.import.pickAnother' : 'transfer.import.pick',
        )}
        loading={isUploading}
        disabled={!isOnline}
        onPress={previewFile}
      />
    );
  }

  // Otherwise the main button offers it.
  const showsPickButton =
    outcome && (outcome.isSaved || outcome.result.createdCount > 0);
  return (
    <Screen
      title={t(`transfer.import.${kind}.title`)}
      banner={<ConnectionBanner message={t('transfer.offline')} />}
      scrollable={!outcome}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          {renderMainButton()}
        </>
      }>
      {outcome ? (
        <ImportOutcomeList
          kind={kind}
          outcome={outcome}
          action={
            showsPickButton && (
              <Button
                variant="secondary"
                size="compact"
                title={t('transfer.import.pickAnother')}
                disabled={!isOnline || isUploading}
                onPress={previewFile}
              />
            )
          }
        />
      ) : (
        <ImportGuide kind={kind} />
      )}
    </Screen>
  );
}
