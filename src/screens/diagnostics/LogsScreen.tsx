import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Chip,
  ChipRow,
  ConfirmSheet,
  EmptyState,
  IconButton,
  List,
  ListGroupItem,
  Screen,
  Text,
} from '../../components';
import {useServices} from '../../store/hooks';
import {formatLog} from './formatLog';
import {LogRow} from './LogRow';
import {useShareText} from './useShareText';

export function LogsScreen() {
  const {t} = useTranslation();
  const {logger} = useServices();
  const shareText = useShareText();
  const [entries, setEntries] = useState(() => logger.getEntries());
  const [isFiltered, setIsFiltered] = useState(false);
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  const isEmpty = entries.length === 0;
  const visibleEntries = isFiltered
    ? entries.filter(({level}) => level !== 'info')
    : entries;

  const reloadEntries = () => setEntries(logger.getEntries());

  function handleClear() {
    logger.clear();
    reloadEntries();
    setIsConfirmingClear(false);
  }

  return (
    <Screen
      title={t('diagnostics.title')}
      scrollable={false}
      actions={
        <IconButton
          icon="delete-outline"
          label={t('diagnostics.clear')}
          disabled={isEmpty}
          onPress={() => setIsConfirmingClear(true)}
        />
      }
      headerContent={
        <ChipRow>
          <Chip
            label={t('common.all')}
            selected={!isFiltered}
            onPress={() => setIsFiltered(false)}
          />
          <Chip
            label={t('diagnostics.problems')}
            selected={isFiltered}
            onPress={() => setIsFiltered(true)}
          />
        </ChipRow>
      }
      footer={
        !isEmpty && (
          <>
            <Text variant="small" color="secondaryText" align="center">
              {t('diagnostics.privacy')}
            </Text>
            <Button
              icon="share-variant-outline"
              title={t('diagnostics.share')}
              onPress={() =>
                shareText(
                  t('diagnostics.shareTitle'),
                  formatLog(logger.getEntries()),
                )
              }
            />
          </>
        )
      }>
      <List
        data={visibleEntries}
        keyExtractor={entry => String(entry.sequence)}
        onRefresh={reloadEntries}
        renderItem={({item, index}) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === visibleEntries.length - 1}>
            <LogRow entry={item} />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          isFiltered ? (
            <EmptyState
              icon="check-circle-outline"
              tone="success"
              title={t('diagnostics.noProblems')}
              message={t('diagnostics.noProblemsMessage')}
            />
          ) : (
            <EmptyState
              icon="text-box-search-outline"
              title={t('diagnostics.empty')}
              message={t('diagnostics.emptyMessage')}
            />
          )
        }
      />
      <ConfirmSheet
        visible={isConfirmingClear}
        tone="danger"
        icon="delete-outline"
        title={t('diagnostics.clearTitle')}
        message={t('diagnostics.clearMessage')}
        confirmLabel={t('diagnostics.clear')}
        onConfirm={handleClear}
        onClose={() => setIsConfirmingClear(false)}
      />
    </Screen>
  );
}
