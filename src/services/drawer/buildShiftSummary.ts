import {
  getDrawerDifference,
  sumBy,
  sumEntriesByKind,
  type DrawerCloseEvent,
  type DrawerShift,
} from '@kilau/domain';
import {i18n} from '../../i18n';
import type {Formatter} from '../../utils/formatter';
import type {PaperDocument, PaperRow} from '../printing/PaperDocument';

interface ShiftSummarySource {
  shift: DrawerShift;
  close: DrawerCloseEvent;
  branchName: string;
  openerName: string;
  closerName: string;
}

/** The figures as they were recorded at the close. Late entries stand apart. */
export function buildShiftSummary(
  {shift, close, branchName, openerName, closerName}: ShiftSummarySource,
  format: Formatter,
): PaperDocument {
  const t = i18n.getFixedT(format.language);
  const {openingFloat, expectedAmount, entries} = close.closing;
  const lateEntries = shift.uncountedEntries;

  const sections: PaperRow[][] = [
    [
      {
        kind: 'field',
        label: t('drawer.opened'),
        value: format.fullDateTime(shift.opening.createdAt),
        details: [openerName],
      },
      {
        kind: 'field',
        label: t('drawer.closed'),
        value: format.fullDateTime(close.createdAt),
        details: [closerName],
      },
    ],
    [
      {
        kind: 'amount',
        label: t('drawer.float'),
        value: format.rupiah(openingFloat),
      },
      ...sumEntriesByKind(entries).map(({kind, amount}): PaperRow => ({
        kind: 'amount',
        label: t(`drawer.entryKind.${kind}`),
        value: format.signedRupiah(amount),
      })),
    ],
    [
      {
        kind: 'balance',
        label: t('drawer.expected'),
        value: format.rupiah(expectedAmount),
      },
      {
        kind: 'balance',
        label: t('drawer.counted'),
        value: format.rupiah(close.amount),
      },
      {
        kind: 'total',
        label: t('drawer.difference'),
        value: format.signedRupiah(getDrawerDifference(close)),
      },
    ],
  ];
  if (lateEntries.length > 0) {
    const lateAmount = sumBy(lateEntries, entry => entry.amount);
    sections.push([
      {
        kind: 'amount',
        label: t('drawer.lateCount', {count: lateEntries.length}),
        value: format.signedRupiah(lateAmount),
      },
    ]);
  }
  return {
    title: t('drawer.title'),
    headerLines: [branchName],
    sections,
    footer: close.note || undefined,
  };
}
