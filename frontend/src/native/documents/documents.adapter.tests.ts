import { EventEmitter } from 'node:events';
import { createDocumentPicker, type DocumentLibraries } from './documents.adapter';

function createEntry(uri: string) {
  return {
    uri,
    name: 'Book.epub',
    isDirectory: false,
    mimeType: null,
    sizeBytes: null,
    modifiedAt: null,
  };
}

function createFixture() {
  const events = new EventEmitter();
  const incomingEntries: ReturnType<typeof createEntry>[] = [];
  const picker = {
    pick: jest.fn(),
    pickDirectory: jest.fn(),
    releaseSecureAccess: jest.fn(),
    types: { allFiles: '*/*', images: 'image/*' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED', IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS' },
  };
  const documentAccess = {
    resolvePickedDocument: async (uri: string, bookmark: string | null) =>
      createEntry(`${uri}#${bookmark}`),
    listDirectory: jest.fn(),
    copyDocument: jest.fn(),
    cancelCopy: jest.fn(),
    takeIncomingDocuments: async () => incomingEntries.splice(0),
    addListener(name: string, listener: () => void) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
  };
  const libraries = {
    picker,
    documentAccess,
    resolveStoragePath: (path: string) => `/data/${path}`,
  };
  return {
    ...libraries,
    events,
    incomingEntries,
    adapter: createDocumentPicker(libraries as unknown as DocumentLibraries),
  };
}

test('opens files in place, stores their bookmarks and closes the picker’s scopes', async () => {
  const { adapter, picker } = createFixture();
  picker.pick.mockResolvedValue([
    { uri: 'file:///a', bookmarkStatus: 'success', bookmark: 'A' },
    { uri: 'content://b', bookmarkStatus: 'error', bookmarkError: 'not persistable' },
  ]);
  expect((await adapter.pickFiles()).map(({ uri }) => uri)).toEqual([
    'file:///a#A',
    'content://b#null',
  ]);
  expect(picker.pick).toHaveBeenCalledWith(
    expect.objectContaining({ mode: 'open', requestLongTermAccess: true }),
  );
  expect(picker.releaseSecureAccess).toHaveBeenCalledWith(['file:///a', 'content://b']);
});

test('a cancelled picker gives an empty selection', async () => {
  const { adapter, picker } = createFixture();
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  picker.pickDirectory.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await adapter.pickFiles()).toEqual([]);
  expect(await adapter.pickDirectory()).toBeNull();
});

test.each([
  ['accessDenied', 'accessDenied'],
  ['ERR_UNEXPECTED', 'unavailable'],
])('maps the native code %s to %s', async (code, expectedCode) => {
  const { adapter, documentAccess } = createFixture();
  documentAccess.listDirectory.mockRejectedValue({ code });
  await expect(adapter.listDirectory({ uri: 'content://a' })).rejects.toMatchObject({
    name: 'DocumentError',
    code: expectedCode,
  });
});

test('a copy reports only its own progress, and an abort cancels it', async () => {
  const { adapter, documentAccess, events } = createFixture();
  documentAccess.copyDocument.mockReturnValue(
    new Promise((_resolve, reject) => documentAccess.cancelCopy.mockImplementation(reject)),
  );
  const controller = new AbortController();
  const onProgress = jest.fn();
  const copy = adapter.copyDocument({
    uri: 'content://a',
    targetPath: 'incoming/1',
    maxBytes: 10,
    signal: controller.signal,
    onProgress,
  });
  events.emit('copyProgress', { targetPath: '/data/incoming/2', copiedBytes: 3 });
  events.emit('copyProgress', { targetPath: '/data/incoming/1', copiedBytes: 5 });
  controller.abort();
  await expect(copy).rejects.toThrow();
  expect(onProgress.mock.calls).toEqual([[5]]);
  expect(documentAccess.cancelCopy).toHaveBeenCalledWith('/data/incoming/1');
  expect(events.listenerCount('copyProgress')).toBe(0);
});

test('delivers the documents of a cold start and of a warm start once each', async () => {
  const { adapter, events, incomingEntries } = createFixture();
  const listener = jest.fn();
  incomingEntries.push(createEntry('cold'));
  adapter.subscribeToIncomingDocuments(listener);
  incomingEntries.push(createEntry('warm'));
  events.emit('incomingDocuments');
  events.emit('incomingDocuments');
  await new Promise(setImmediate);
  expect(listener.mock.calls).toEqual([[[createEntry('cold')]], [[createEntry('warm')]]]);
});
