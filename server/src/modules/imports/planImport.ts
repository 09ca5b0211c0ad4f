import type {ParsedTable} from './parseRows';

const PREVIEW_ROW_COUNT = 50;

/**
 * Divides the valid rows into new and skipped ones. A row is skipped when it
 * `exists`, or when an earlier row of the file has the same key.
 */
export function planImport<Fields>(
  {rows, ...table}: ParsedTable<Fields>,
  getKey: (fields: Fields) => string,
  exists: (fields: Fields) => boolean,
) {
  const seenKeys = new Set<string>();
  const plannedRows = rows.map(row => {
    const key = getKey(row.fields);
    const isSkipped = seenKeys.has(key) || exists(row.fields);
    seenKeys.add(key);
    return {...row, isSkipped};
  });
  const newRecords = plannedRows
    .filter(row => !row.isSkipped)
    .map(row => row.fields);
  return {
    newRecords,
    result: {
      ...table,
      createdCount: newRecords.length,
      skippedCount: rows.length - newRecords.length,
      previewRows: plannedRows
        .slice(0, PREVIEW_ROW_COUNT)
        .map(({fields, ...row}) => ({...row, ...fields})),
    },
  };
}
