import { ANNOTATION_COLOURS } from '@endleaf/contracts/reading';
import { loadFacetOverrides } from '../../frontend/src/shared/database/queries/facet-override.queries';
import { getItem } from '../../frontend/src/shared/database/queries/item.queries';
import {
  deleteAnnotations,
  saveAnnotation,
} from '../../frontend/src/shared/database/repositories/annotation.repository';
import {
  addBookmark,
  deleteBookmarks,
} from '../../frontend/src/shared/database/repositories/bookmark.repository';
import {
  addCollectionItems,
  removeCollectionItems,
  saveCollection,
} from '../../frontend/src/shared/database/repositories/collection.repository';
import {
  renameFacet,
  setFacetHidden,
} from '../../frontend/src/shared/database/repositories/facet-override.repository';
import {
  deleteItem,
  markItemOpened,
  patchItemMetadata,
} from '../../frontend/src/shared/database/repositories/item.repository';
import {
  saveReadingPosition,
  setReadStatus,
} from '../../frontend/src/shared/database/repositories/progress.repository';
import { importTextFile } from './in-process-backend';

const BOOK_COUNT = 5;

/** Performs one random action through the app's repositories. `ensureFile` resolves to whether the file is present. */
export async function performUserAction({ services, random, ensureFile }) {
  const { database, deviceId } = services;
  async function pickLiveRow(table) {
    const rows = await database.db
      .selectFrom(table)
      .selectAll()
      .where('deleted', '=', 0)
      .orderBy('id')
      .execute();
    return rows.length > 0 ? random.pickElement(rows) : undefined;
  }
  const itemId = (await pickLiveRow('items'))?.id;
  if (!itemId || random.generateInteger(1, 10) === 1)
    return importTextFile(services, `Book ${random.generateInteger(1, BOOK_COUNT)}`);

  const [annotation, bookmark, collection] = [
    await pickLiveRow('annotations'),
    await pickLiveRow('bookmarks'),
    await pickLiveRow('collections'),
  ];
  const text = random.generateBytes(6).toString('hex');
  const anchor = {
    itemId,
    locator: text,
    percent: random.generateInteger(0, 100),
    sectionLabel: '',
    quote: text,
  };
  const canRead = await ensureFile(await getItem(database.db, { itemId }));
  const patchMetadata = (context, provenance, values) =>
    patchItemMetadata(context, { itemId, patches: [{ provenance, values }] });
  const editAnnotation = (context, changes) => {
    const { rowId, ...content } = annotation;
    return saveAnnotation(context, { ...content, ...changes });
  };
  const editCollection = (context, changes) =>
    saveCollection(context, { name: text, smart: false, rules: [], deleted: false, ...changes });

  const operations = [
    (context) => patchMetadata(context, 'user', { title: text }),
    (context) => patchMetadata(context, 'user', { authors: [text] }),
    (context) =>
      patchMetadata(context, random.pickElement(['lookup', 'embedded']), {
        title: text,
        authors: [text],
      }),
    (context) => setReadStatus(context, { itemId, status: 'finished' }),
    (context) => deleteItem(context, { itemId }),
    (context) => editCollection(context, { id: context.generateUuid() }),
    (context) => renameFacet(context, { facet: 'genre', key: 'essays', label: text }),
    async (context) => {
      // The app offers only the change: Hide for a visible collection, Show for a hidden one.
      const isHidden = random.pickElement([true, false]);
      const wasHidden =
        (await loadFacetOverrides(context.db)).get('genre/essays')?.isHidden ?? false;
      if (isHidden !== wasHidden)
        await setFacetHidden(context, { facet: 'genre', key: 'essays', isHidden });
    },
    canRead && [
      (context) => markItemOpened(context, { itemId }),
      (context) =>
        saveReadingPosition(context, { itemId, locator: text, percent: anchor.percent, deviceId }),
      (context) => addBookmark(context, anchor),
      ...[text, null].map(
        (noteText) => (context) =>
          saveAnnotation(context, {
            ...anchor,
            id: context.generateUuid(),
            colour: 'yellow',
            noteText,
          }),
      ),
    ],
    annotation && [
      (context) => editAnnotation(context, { noteText: text }),
      (context) => editAnnotation(context, { colour: random.pickElement(ANNOTATION_COLOURS) }),
      (context) => deleteAnnotations(context, { column: 'id', value: annotation.id }),
    ],
    bookmark && ((context) => deleteBookmarks(context, { column: 'id', value: bookmark.id })),
    collection && [
      (context) =>
        editCollection(context, { id: collection.id, deleted: random.generateInteger(1, 3) === 1 }),
      (context) => addCollectionItems(context, { collectionId: collection.id, itemIds: [itemId] }),
      (context) =>
        removeCollectionItems(context, { collectionId: collection.id, itemIds: [itemId] }),
    ],
  ];
  return database.write(random.pickElement(operations.flat().filter(Boolean)));
}
