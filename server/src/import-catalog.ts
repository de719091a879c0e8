// `npm run catalog:import -- [--covers DIRECTORY] DUMP_FILE...`
import { parseArgs } from 'node:util';
import { importCovers, importDumpLines, readDumpLines } from './catalog/catalog-import.service';
import { parseEnvironment, storageEnvironmentSchema } from './configuration';
import { exitWithError } from './exit-with-error';
import { createDirectoryBlobStore } from './storage/plugins/directory/directory-blob-store';
import { openPostgresDataStore } from './storage/plugins/postgres/postgres-data-store';

async function importDumps(dumpPaths: string[]): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(
    storageEnvironmentSchema.pick({ DATABASE_URL: true }),
    process.env,
  );
  const dataStore = await openPostgresDataStore(DATABASE_URL);
  for (const dumpPath of dumpPaths) {
    const summary = await importDumpLines(dataStore.catalog, readDumpLines(dumpPath));
    console.log(JSON.stringify({ dumpPath, ...summary }));
    if (summary.importedCount === 0)
      throw new Error(`No Open Library author, work or edition found: dumpPath=${dumpPath}`);
  }
  await dataStore.close();
}

async function importCatalog(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { covers: { type: 'string' } },
  });
  if (positionals.length === 0 && values.covers === undefined)
    throw new Error('Usage: npm run catalog:import -- [--covers DIRECTORY] DUMP_FILE...');
  if (values.covers !== undefined) {
    const { BLOB_DIRECTORY } = parseEnvironment(storageEnvironmentSchema, process.env);
    console.log(
      JSON.stringify({
        coverCount: await importCovers(createDirectoryBlobStore(BLOB_DIRECTORY), values.covers),
      }),
    );
  }
  await importDumps(positionals);
}

importCatalog().catch(exitWithError);
