/** Formats that no decoder supports still count, so that a message marks the missing page. */
const IMAGE_EXTENSION = /\.(?:jpe?g|jpe|jfif|png|webp|gif|avif|bmp|jxl|jp2|hei[cf]|tiff?)$/i;

/** `2.5` is one token, so that it sorts between `2_a` and `3`, and `1.10` follows `1.9`. */
const NUMBER_TOKEN = /(\d+(?:\.\d+)*)/;

type SortKey = string | number | SortKey[];

export function splitEntryPath(entryName: string): string[] {
  return entryName.split(/[\\/]/).filter((segment) => !/^\.{0,2}$/.test(segment));
}

export function isHiddenEntry(entryName: string): boolean {
  return splitEntryPath(entryName).some((segment) =>
    /^(?:\.(?!\.)|__MACOSX$|@eaDir$)/i.test(segment),
  );
}

function createSortKey(entryName: string): SortKey {
  return splitEntryPath(entryName.replace(IMAGE_EXTENSION, '')).map((segment) =>
    segment
      .normalize('NFKC')
      .toLowerCase()
      .split(NUMBER_TOKEN)
      .map((token, index) => (index % 2 === 0 ? token : token.split('.').map(Number))),
  );
}

/** Compares code units, not locale order: a synced page number must mean one page everywhere. */
function compareSortKeys(left: SortKey, right: SortKey): number {
  if (!Array.isArray(left) || !Array.isArray(right)) {
    return Number(left > right) - Number(left < right);
  }
  for (const [index, leftPart] of left.entries()) {
    const rightPart = right[index];
    const order = rightPart === undefined ? 1 : compareSortKeys(leftPart, rightPart);
    if (order !== 0) return order;
  }
  return left.length - right.length;
}

/** Returns the entries that are pages, in natural order per path segment. */
export function selectPageEntries<Entry extends { name: string }>(entries: Entry[]): Entry[] {
  return entries
    .filter(({ name }) => IMAGE_EXTENSION.test(name) && !isHiddenEntry(name))
    .map((entry) => ({ entry, sortKey: [createSortKey(entry.name), entry.name] }))
    .sort((left, right) => compareSortKeys(left.sortKey, right.sortKey))
    .map(({ entry }) => entry);
}
