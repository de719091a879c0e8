import { createHash } from 'node:crypto';
import { expect } from '@playwright/test';
import { testBothAdapters } from '../support/adapter-contract';

testBothAdapters('FileStorage writes, moves, reads, lists and removes', async (runScenario) => {
  const result = await runScenario(async ({ fileStorage }) => {
    const path = 'cache/a b/target.txt';
    await fileStorage.writeFile({ path, content: 'replaced content', encoding: 'utf8' });
    await fileStorage.writeFile({
      path: 'files/source',
      content: btoa('0123456789'),
      encoding: 'base64',
    });
    await fileStorage.moveFile({ sourcePath: 'files/source', targetPath: path });
    const missingMove = await fileStorage
      .moveFile({ sourcePath: 'files/source', targetPath: path })
      .catch(() => 'rejected');
    const observed = {
      missingMove,
      sizes: [
        await fileStorage.getFileSize({ path }),
        await fileStorage.getFileSize({ path: 'files/source' }),
      ],
      range: atob(await fileStorage.readRange({ path, offset: 3, length: 4 })),
      hash: await fileStorage.computeFileHash({ path }),
      entries: await fileStorage.listDirectory({ path: 'cache/a b' }),
      uri: fileStorage.getUri({ path }),
      hasFreeSpace: (await fileStorage.getFreeBytes()) > 0,
    };
    await fileStorage.removePath({ path: 'cache/a b' });
    await fileStorage.removePath({ path: 'cache/a b' });
    return {
      ...observed,
      remainingEntries: await fileStorage.listDirectory({ path: 'cache/a b' }),
    };
  });
  expect(result).toEqual({
    missingMove: 'rejected',
    sizes: [10, null],
    range: '3456',
    hash: createHash('sha256').update('0123456789').digest('hex'),
    entries: [
      { name: 'target.txt', isDirectory: false, sizeBytes: 10, modifiedAt: expect.any(Number) },
    ],
    uri: expect.stringMatching(/^\w+:\/\/\S+\/cache\/a%20b\/target\.txt$/),
    hasFreeSpace: true,
    remainingEntries: [],
  });
});

testBothAdapters('KeyValueStorage stores and removes values', async (runScenario) => {
  for (const name of ['secureStorage', 'settingsStorage']) {
    const values = await runScenario(async (adapters, storageName) => {
      const storage = adapters[storageName];
      const readValues = () => Promise.all(['a', 'b', 'c'].map((key) => storage.getValue({ key })));
      for (const [key, value] of Object.entries({ a: 'pä"ss', b: '', c: 'x' }))
        await storage.setValue({ key, value });
      await storage.removeValue({ key: 'c' });
      const storedValues = await readValues();
      await storage.removeAllValues();
      return [storedValues, await readValues()];
    }, name);
    expect(values).toEqual([
      ['pä"ss', '', null],
      [null, null, null],
    ]);
  }
});

testBothAdapters(
  'DatabaseDriver binds parameters, supports FTS5 and rejects invalid SQL',
  async (runScenario) => {
    const result = await runScenario(async ({ databaseDriver }) => {
      const executeSql = (sql, ...parameters) =>
        databaseDriver.executeStatement({ sql, parameters });
      await executeSql('CREATE VIRTUAL TABLE temp.words USING fts5(text)');
      await executeSql('INSERT INTO words VALUES (?)', "it's 日本語");
      return [
        await executeSql(
          'SELECT text, ? AS time, ? AS absent FROM words(?)',
          1_800_000_000_000,
          null,
          'it',
        ),
        await executeSql('SELECT * FROM missing').catch(() => 'rejected'),
      ];
    });
    expect(result).toEqual([
      [{ text: "it's 日本語", time: 1_800_000_000_000, absent: null }],
      'rejected',
    ]);
  },
);
