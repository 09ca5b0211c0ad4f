export interface PaperRow {
  /**
   * `field` has a text value that may wrap. The others have an amount, which
   * never wraps: `item` is an order line, `total` is large and `balance` bold.
   */
  kind: 'field' | 'item' | 'amount' | 'total' | 'balance';
  label: string;
  value: string;
  /** Smaller lines that belong to the row. */
  details?: string[];
}

/** Translated and formatted content, which the screen, the shared image and the printer all render. */
export interface PaperDocument {
  title: string;
  headerLines: string[];
  /** A notice such as "COPY" or "VOID". */
  mark?: string;
  /** Groups of rows, with a rule between each two. */
  sections: PaperRow[][];
  qrCode?: {content: string; caption: string};
  footer?: string;
}

/** The label that stays with the laundry. It has no prices. */
export interface BagTag {
  shortOrderNumber: string;
  orderNumber: string;
  customerName: string;
  mark?: string;
  services: PaperRow[];
  fields: PaperRow[];
  qrCodeContent: string;
}
