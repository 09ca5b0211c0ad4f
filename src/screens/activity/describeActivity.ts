import {
  EXPENSE_CATEGORIES,
  PAYMENT_METHODS,
  type ActivityEntry,
} from '@kilau/domain';
import type {TFunction} from 'i18next';
import type {Formatter} from '../../utils/formatter';

type DescribedFields = Pick<
  ActivityEntry,
  'kind' | 'amount' | 'referenceAmount' | 'subject' | 'orderNumber'
>;

/** An entry's headline and its second line, in the owner's words. */
export function describeActivity(
  entry: DescribedFields,
  t: TFunction,
  format: Formatter,
) {
  const {kind, orderNumber} = entry;
  const amount = entry.amount ?? 0;
  const referenceAmount = entry.referenceAmount ?? 0;
  const values = {
    amount: format.rupiah(Math.abs(amount)),
    referenceAmount: format.rupiah(referenceAmount),
    name: entry.subject,
  };

  if (kind === 'drawerDifference') {
    return {
      title: t(
        amount < 0 ? 'activity.drawerShort' : 'activity.drawerOver',
        values,
      ),
      detail: t('activity.drawerCount', {
        ...values,
        counted: format.rupiah(referenceAmount + amount),
      }),
    };
  }
  return {
    title: t(`activity.headline.${kind}`, values),
    detail: [
      entry.referenceAmount !== null && t('activity.amountChange', values),
      describeSubject(entry, t),
      orderNumber,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}

function describeSubject({kind, subject}: DescribedFields, t: TFunction) {
  switch (kind) {
    case 'priceChanged':
      return subject;
    case 'refundPaid':
    case 'paymentReversed': {
      const method = PAYMENT_METHODS.find(value => value === subject);
      return method && t(`common.method.${method}`);
    }
    case 'expenseRecorded':
    case 'expenseVoided': {
      const category = EXPENSE_CATEGORIES.find(value => value === subject);
      return category && t(`common.expenseCategory.${category}`);
    }
    default:
      return null;
  }
}
