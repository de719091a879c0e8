import { listItemCollections } from '@endleaf/frontend/src/shared/database/queries/collection.queries';
import { getItem } from '@endleaf/frontend/src/shared/database/queries/item.queries';
import type { ImportJobState } from '@endleaf/frontend/src/shared/domain/import/import-job';
import { i18n } from '@endleaf/frontend/src/shared/i18n/i18n';
import type { AppServices } from '@endleaf/frontend/src/shared/services/app-services';

export interface ImportReportRow {
  fileName: string;
  state: ImportJobState;
  /** The message that the user sees. */
  error: string | null;
  format: string | null;
  kind: string | null;
  title: string | null;
  authors: string[];
  series: string | null;
  seriesIndex: number | null;
  genres: string[];
  pageCount: number | null;
  hasCover: boolean;
  collections: string[];
}

/** Returns each job with the fields of the item that it added or duplicated. */
export async function readImportReport({
  adapters,
  database: { db },
}: AppServices): Promise<ImportReportRow[]> {
  const jobs = await db
    .selectFrom('importJobs')
    .select(['fileName', 'state', 'error', 'itemId'])
    .orderBy('rowId')
    .execute();
  const now = adapters.clock.getTime();
  const rows: ImportReportRow[] = [];
  for (const { fileName, state, error, itemId } of jobs) {
    const item = itemId === null ? null : await getItem(db, { itemId });
    const collections = itemId === null ? [] : await listItemCollections(db, { itemId, now });
    rows.push({
      fileName,
      state,
      error: error && i18n.t(`errors.${error}`, { ns: 'importing' }),
      format: item?.format ?? null,
      kind: item?.kind ?? null,
      title: item?.title ?? null,
      authors: item?.authors ?? [],
      series: item?.series ?? null,
      seriesIndex: item?.seriesIndex ?? null,
      genres: item?.genres ?? [],
      pageCount: item?.pageCount ?? null,
      hasCover: item?.coverUri != null,
      collections: collections.map(({ name }) => name),
    });
  }
  return rows;
}
