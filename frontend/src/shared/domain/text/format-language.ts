import iso6391 from 'iso-639-1';

/** Converts a BCP 47 tag to an English name, or returns an unknown tag. Hermes has no `Intl.DisplayNames`. */
export function formatLanguage(tag: string): string {
  const [code = '', ...subtags] = tag.split(/[-_]/);
  const name = iso6391.getName(code.toLowerCase());
  if (!name) return tag;
  return subtags.length > 0 ? `${name} (${subtags.join(', ')})` : name;
}
