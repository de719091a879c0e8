import sharp from 'sharp';
import { buildCbr } from '../../dev/file-builders/build-cbr';
import { buildCbz } from '../../dev/file-builders/build-cbz';
import { buildEpub } from '../../dev/file-builders/build-epub';
import { buildPdf } from '../../dev/file-builders/build-pdf';
import { saveAnnotation } from '../../frontend/src/shared/database/repositories/annotation.repository';
import { saveAudioSession } from '../../frontend/src/shared/database/repositories/audio-session.repository';
import { addBookmark } from '../../frontend/src/shared/database/repositories/bookmark.repository';
import {
  addCollectionItems,
  saveCollection,
} from '../../frontend/src/shared/database/repositories/collection.repository';
import { renameFacet } from '../../frontend/src/shared/database/repositories/facet-override.repository';
import {
  deleteItem,
  markItemOpened,
  patchItemMetadata,
  setMetadataLock,
} from '../../frontend/src/shared/database/repositories/item.repository';
import {
  saveReadingPosition,
  setReadStatus,
} from '../../frontend/src/shared/database/repositories/progress.repository';
import { setRadarVisibility } from '../../frontend/src/shared/database/repositories/radar.repository';
import { storeSource } from '../../frontend/src/shared/database/repositories/source.repository';
import { storeWatchedDirectory } from '../../frontend/src/shared/database/repositories/watched-directory.repository';
import { getItemPasswordKey } from '../../frontend/src/shared/domain/secret-keys';
import { getItemFilePath } from '../../frontend/src/shared/domain/storage-paths';
import { storeCover } from '../../frontend/src/shared/services/items/cover.service';
import { computeHash } from '../support/sync-records';
import { insertItem } from '../support/test-database';
import { PREFERENCE_GROUPS } from './describe-library';
import type { Device } from './release-fixture';

const SENTENCE = 'The tide turned before noon.';
const BOOK_ANCHOR = {
  locator: 'epubcfi(/6/2!/4/2,/1:0,/1:28)',
  percent: 12.5,
  sectionLabel: 'Arrival',
  quote: SENTENCE,
};

async function addItems({ adapters, services: { database } }: Device) {
  const jpeg = await sharp({ create: { width: 20, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const coverHash = await storeCover(adapters, { coverBase64: jpeg.toString('base64') });

  async function addItem(format, bytes: Uint8Array | string, { pageCount = null, ...values }) {
    const content = Buffer.from(bytes);
    const file = { format, fileHash: computeHash(content), sizeBytes: content.length };
    adapters.fileStorage.files.set(getItemFilePath(file), content);
    const { itemId } = await database.write((context) =>
      insertItem(context, {
        ...file,
        originalFileName: `${values.title}.${format}`,
        contentInfo: { parser: format, pageCount },
        patches: [{ provenance: 'embedded', values }],
      }),
    );
    return itemId;
  }

  const book = { title: 'The Tide Table', authors: ['The Harbour Office'] };
  const chapters = [{ title: 'Arrival', body: `<p>${SENTENCE}</p>` }];
  const issue = { kind: 'comic', series: 'Night Ferry', pageCount: 2, coverHash };
  const pages = [jpeg, jpeg];
  return {
    epub: await addItem('epub', buildEpub({ ...book, chapters, coverJpeg: jpeg }), {
      ...book,
      kind: 'book',
      genres: ['Essays'],
      coverHash,
    }),
    pdf: await addItem('pdf', await buildPdf({ pages: [{ paragraphs: [SENTENCE] }] }), {
      title: 'Manual',
      kind: 'document',
      pageCount: 1,
    }),
    cbz: await addItem('cbz', buildCbz({ pages }), { ...issue, title: 'Ebb', seriesIndex: 1 }),
    cbr: await addItem('cbr', buildCbr({ pages }), { ...issue, title: 'Flood', seriesIndex: 2 }),
    txt: await addItem('txt', `${SENTENCE}\n\n潮が変わった。`, { title: '航海日誌', kind: 'book' }),
    deleted: await addItem('txt', 'A deleted file.', { title: 'Deleted', kind: 'book' }),
  };
}

export function addNote(device: Device, itemId: string, noteText: string | null, percent: number) {
  return device.services.database.write((context) =>
    saveAnnotation(context, {
      ...BOOK_ANCHOR,
      id: context.generateUuid(),
      itemId,
      percent,
      colour: noteText ? 'blue' : 'pink',
      noteText,
    }),
  );
}

/** Stores one of everything that a user can create, and returns the item ids by format. */
export async function populateLibrary(device: Device) {
  const { adapters, services, store } = device;
  const { database, deviceId } = services;
  const itemIds = await addItems(device);
  await addNote(device, itemIds.epub, null, 10);
  await addNote(device, itemIds.epub, "It's <b>text</b>, *not* markup.\n\nCafé 潮 🌊", 20);
  await addNote(device, itemIds.deleted, 'Deleted with its item', 10);

  const credentialRef = `source.${adapters.generateUuid()}`;
  await database.write(async (context) => {
    const itemId = itemIds.epub;
    const { locator, percent } = BOOK_ANCHOR;
    await markItemOpened(context, { itemId });
    await saveReadingPosition(context, { itemId, locator, percent, deviceId });
    await addBookmark(context, { ...BOOK_ANCHOR, itemId });
    const speech = { rate: 1.5, voiceId: 'en-GB', chapterIndex: 0, charOffset: 9 };
    await saveAudioSession(context, { ...speech, itemId, locator });
    await setReadStatus(context, { itemId: itemIds.cbz, status: 'finished' });
    await setRadarVisibility(context, { itemId: itemIds.cbr, visibility: 'dismissed' });
    await patchItemMetadata(context, {
      itemId: itemIds.pdf,
      patches: [{ provenance: 'user', values: { title: 'Pump manual', tags: ['Boat'] } }],
    });
    await setMetadataLock(context, { itemId: itemIds.pdf, isLocked: true });
    await renameFacet(context, { facet: 'genre', key: 'essays', label: 'Sea writing' });
    await deleteItem(context, { itemId: itemIds.deleted });

    const collectionId = context.generateUuid();
    const manual = { id: collectionId, name: 'Holiday', smart: false, rules: [], deleted: false };
    await saveCollection(context, manual);
    await addCollectionItems(context, { collectionId, itemIds: [itemIds.txt, itemId] });
    await saveCollection(context, {
      id: context.generateUuid(),
      name: 'On board',
      smart: true,
      rules: [{ field: 'tag', op: 'is', value: 'Boat' }],
      deleted: false,
    });

    await storeSource(context, {
      id: context.generateUuid(),
      type: 'webdav',
      name: 'Home server',
      baseUrl: 'https://books.example.com/',
      rootUrl: 'https://books.example.com/',
      username: 'reader',
      credentialRef,
      failure: null,
    });
    await storeWatchedDirectory(context, {
      name: 'Books',
      origin: { type: 'document', uri: 'Books' },
      hasDirectoryTags: true,
    });
  });
  adapters.secureStorage.values
    .set(credentialRef, JSON.stringify({ password: 'source-password', urlKeys: [] }))
    .set(getItemPasswordKey(itemIds.pdf), 'pdf-password');

  const { book, comic, display, general, library, pdf, sync } = PREFERENCE_GROUPS;
  [
    book.createChangeAction({ fontSize: 21, isJustified: true }),
    book.createChangeAction({ fontSize: 24 }, itemIds.epub),
    comic.createChangeAction({ viewMode: 'guided' }),
    display.createChangeAction({ keepsScreenAwake: false }),
    general.createChangeAction({ theme: 'light' }),
    library.createChangeAction({ isGroupedBySeries: true }),
    pdf.createChangeAction({ cropsMargins: true }),
    sync.createChangeAction({ allowsMeteredUploads: true }),
  ].forEach((action) => store.dispatch(action));
  return itemIds;
}
