import {
  getDrawerDifference,
  type DrawerCloseEvent,
  type DrawerShift,
} from '@kilau/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Footnote,
  ListGroup,
  Paper,
  PaperActions,
  Row,
  Screen,
  Section,
  Text,
  useMemberName,
} from '../../components';
import {useFormat, useTheme} from '../../context';
import {buildShiftSummary} from '../../services/drawer/buildShiftSummary';
import {selectCurrentBranch} from '../../store/business/selectors';
import {selectCashEntries} from '../../store/drawer/selectors';
import {useAppSelector} from '../../store/hooks';
import {useDocumentPrinting} from '../printer/useDocumentPrinting';
import {useImageSharing} from '../printer/useImageSharing';
import {CashEntryList} from './CashEntryList';
import {CashEntryRow} from './CashEntryRow';
import {DifferenceBadge} from './DifferenceBadge';

function LaterCloseBanner({close}: {close: DrawerCloseEvent}) {
  const {t} = useTranslation();
  const format = useFormat();
  const message = t('drawer.laterClose', {
    name: useMemberName(close.createdBy),
    time: format.dateTime(close.createdAt),
    counted: format.rupiah(close.amount),
    expected: format.rupiah(close.closing.expectedAmount),
  });
  return <Banner tone="primary" message={message} />;
}

export function ClosedShift({
  shift,
  close,
}: {
  shift: DrawerShift;
  close: DrawerCloseEvent;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const format = useFormat();

  const branchName = useAppSelector(selectCurrentBranch).name;
  const cashEntries = useAppSelector(selectCashEntries);
  const openerName = useMemberName(shift.opening.createdBy);
  const closerName = useMemberName(close.createdBy);
  const {printDocument, printingSheets} = useDocumentPrinting();
  const {paperRef, shareImage, hasFailed} = useImageSharing();

  const summary = buildShiftSummary(
    {shift, close, branchName, openerName, closerName},
    format,
  );
  const handleShare = () =>
    shareImage(`${t('drawer.title')} ${close.businessDate}`);
  const countedEntries = useMemo(() => {
    const entriesById = new Map(cashEntries.map(entry => [entry.id, entry]));
    return close.closing.entries.map(entry => ({
      ...entriesById.get(entry.id),
      ...entry,
    }));
  }, [cashEntries, close]);

  const header = (
    <View style={tw`gap-3`}>
      <Row style={tw`justify-center`}>
        <DifferenceBadge difference={getDrawerDifference(close)} />
      </Row>
      <Paper ref={paperRef} document={summary} />
      {shift.laterCloses.map(laterClose => (
        <LaterCloseBanner key={laterClose.id} close={laterClose} />
      ))}
      {shift.uncountedEntries.length > 0 && (
        <Section title={t('drawer.lateEntries')}>
          <ListGroup>
            {shift.uncountedEntries.map(entry => (
              <CashEntryRow key={entry.id} entry={entry} />
            ))}
          </ListGroup>
          <Footnote>{t('drawer.lateExplanation')}</Footnote>
        </Section>
      )}
      {countedEntries.length > 0 && (
        <Text role="heading" weight="bold" style={tw`px-0.5 pb-2 pt-1.5`}>
          {t('drawer.countedEntries')}
        </Text>
      )}
    </View>
  );

  return (
    <Screen
      scrollable={false}
      title={t('drawer.summary')}
      subtitle={format.relativeDate(shift.opening.businessDate)}
      footer={
        <PaperActions
          onPrint={() => printDocument(summary)}
          onShare={handleShare}
          hasShareFailed={hasFailed}
        />
      }>
      <CashEntryList entries={countedEntries} header={header} />
      {printingSheets}
    </Screen>
  );
}
