import type {Branch, Business, Customer, Order} from '@kilau/domain';

import {i18n} from '../../i18n';
import {createFormatter} from '../../utils/formatter';

/** The records that a receipt or a bag tag is made from. */
export interface ReceiptSource {
  order: Order;
  business: Business;
  branch: Branch;
  /** `undefined` when the record is not on this phone. */
  customer: Customer | undefined;
  cashierName: string | undefined;
  serverAddress: string;
}

/** Paper is read by customers, so it is in the business's language rather than the cashier's. */
export function getPaperLocale({business, branch, order}: ReceiptSource) {
  const {language} = business;
  return {
    t: i18n.getFixedT(language),
    format: createFormatter({
      language,
      timeZone: branch.timeZone,
      today: order.businessDate,
    }),
  };
}

export type PaperLocale = ReturnType<typeof getPaperLocale>;
