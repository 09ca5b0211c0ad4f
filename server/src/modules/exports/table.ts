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
  columns: TableColumn[];
  /** Loaded on demand, so only one page is in memory. */
  pages: AsyncIterable<Cell[][]>;
}

export type ColumnDefinition<Item> = [
  title: string,
  getCell: (item: Item) => Cell,
  width?: number,
];

/** For a name, an order number or other longer text. */
export const WIDE = 26;
const DEFAULT_WIDTH = 17;

/** Makes one row of each item. */
export function createTable<Item>(
  batches: AsyncIterable<Item[]> | Item[][],
  definitions: ColumnDefinition<Item>[],
): Table {
  async function* generatePages() {
    for await (const items of batches) {
      yield items.map(item => definitions.map(([, getCell]) => getCell(item)));
    }
  }
  return {
    columns: definitions.map(([title, , width = DEFAULT_WIDTH]) => ({
      title,
      width: Math.max(width, title.length + 2),
    })),
    pages: generatePages(),
  };
}
