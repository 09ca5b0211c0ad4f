/** A date, `YYYY-MM-DD`, or a wall-clock time, `YYYY-MM-DD HH:mm`. */
export interface DateCell {
  date: string;
}

export type Cell = string | number | DateCell | null;

export interface TableColumn {
  title: string;
  /** In characters. */
  width: number;
}

/** What an export contains, in any file format. */
export interface Table {
  title: string;
  columns: TableColumn[];
  /** Loaded on demand, so only one page is in memory. */
  pages: AsyncIterable<Cell[][]>;
}
