import { removeDuplicates } from '../list-operations';
import { foldText } from '../text/fold-text';
import { cleanLabel } from './clean-text';

const MAX_AUTHOR_COUNT = 50;
const MAX_NAME_LENGTH = 120;

const NAME_SUFFIX = /^(?:(?:Jr|Sr|Esq|Ph\.? ?D)\.?|II|III|IV|MD|MBA)$/;
const PARTICLE =
  /^(?:van|von|de[lnr]?|della|d[aiou]|dos|l[ae]|te[nr]|zu|al|el|bin|ibn|st\.?|sir)$/i;
const INITIALS = /^(?:(?:\p{Lu}\.-?)+\p{Lu}?|\p{Lu}{1,2})$/u;
const ORGANIZATION =
  /\b(?:inc|ltd|llc|gmbh|corp|corporation|company|press|publishing|publishers|university|institute|department|ministry|office|agency|administration|association|society|committee|commission|council|foundation|organi[sz]ation|cent(?:er|re)s?|bureau|team|group)\b/i;
const JUNK_AUTHOR =
  /^(?:admin|administra[dt](?:or|eur)|owner|(?:windows|microsoft office|default|valued \w+|preferred) (?:user|customer)|user|usuario|utilisateur|benutzer|utente|guest|root|default|unknown(?: author)?|unbekannt|inconnu|desconocido|sconosciuto|неизвест(?:но|ный)|未知|authors?(?: name)?|your name|name|none|null|n\/a|test|pc|hp|dell|lenovo|acer|asus|toshiba|canon|epson|xerox|scanner|camscanner|calibre|pdf|word|microsoft(?: word)?|adobe(?: acrobat| indesign)?|latex(?: with .*)?)[\s\d.]*$|^[a-z_.-]+\d+$|@|\\|www\.|https?:/i;
/** Words that occur in titles and almost never in the name of a person. */
const TITLE_WORD =
  /^(?:the|an?|of|and|in|on|to|for|with|my|your|our|new|wars?|trek|world|realms|guide|manual|report|notes|book|edition|series|saga|chronicles|tales|stories|history|introduction|annual|complete|collected|doctor|magazine|science|course|lectures?)$/i;

function countNameWords(text: string): number {
  return text.split(' ').filter((word) => !PARTICLE.test(word)).length;
}

function endsWithInitials(text: string): boolean {
  return INITIALS.test(text.slice(text.lastIndexOf(' ') + 1));
}

function isInvertedPair(familyName: string, givenNames: string): boolean {
  if (endsWithInitials(familyName)) return false;
  return (
    countNameWords(familyName) <= 1 ||
    countNameWords(givenNames) <= 1 ||
    endsWithInitials(givenNames)
  );
}

/** Splits at commas into names in reading order, whether they form a list or `Family, Given` pairs. */
function splitAtCommas(text: string, allowsInversion: boolean): string[] {
  const parts: { name: string; suffix: string }[] = [];
  for (const part of text.split(',').map((value) => value.trim())) {
    const previous = parts.at(-1);
    if (previous && NAME_SUFFIX.test(part)) previous.suffix += ` ${part}`;
    else if (part) parts.push({ name: part, suffix: '' });
  }
  const pairedNames: string[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const [family, given] = parts.slice(index, index + 2);
    if (!allowsInversion || !family || !given || !isInvertedPair(family.name, given.name)) {
      return parts.map(({ name, suffix }) => name + suffix);
    }
    pairedNames.push(`${given.name} ${family.name}${family.suffix}${given.suffix}`);
  }
  return pairedNames;
}

/** Converts one name from `Le Guin, Ursula K.` to `Ursula K. Le Guin`. Other names are unchanged. */
export function orderAuthorName(name: string): string {
  if (!name.includes(',') || ORGANIZATION.test(name)) return name;
  const [orderedName = name, ...others] = splitAtCommas(name, true);
  return others.length === 0 ? orderedName : name;
}

function splitAuthorList(text: string, allowsInversion: boolean): string[] {
  return cleanLabel(text)
    .split(/[;；、，|]| \/ /)
    .flatMap((entry) => (ORGANIZATION.test(entry) ? [entry] : entry.split(/ (?:&|and|AND|und) /)))
    .filter(
      (entry) =>
        !/\((?:trans|illus|narrat|foreword)[^()]*\)\s*$/i.test(entry) || entry.includes(','),
    )
    .map((entry) =>
      entry
        .replace(/ ?(?:\([^()]*\)|\[[^[\]]*\]|<[^<>]*@[^<>]*>)/g, '')
        .replace(/,? \d{3,4}\??(?: BCE?)?[-–](?:\d{3,4}\??(?: BCE?)?)?\.?/g, '')
        .replace(/^ ?(?:(?:written|edited) )?by:? |,? et al\.?|[*†‡]/gi, '')
        .trim(),
    )
    .flatMap((entry) =>
      ORGANIZATION.test(entry) ? [entry] : splitAtCommas(entry, allowsInversion),
    );
}

/**
 * Converts author fields to single names in reading order, without account names and other junk.
 * ComicInfo separates people with commas, so its fields set `allowsInversion` to false.
 */
export function parseAuthors(
  fields: readonly string[],
  { allowsInversion = true }: { allowsInversion?: boolean } = {},
): string[] {
  const names = fields
    .slice(0, MAX_AUTHOR_COUNT)
    .flatMap((field) => splitAuthorList(field, allowsInversion))
    .filter(
      (name) => name.length <= MAX_NAME_LENGTH && /\p{L}/u.test(name) && !JUNK_AUTHOR.test(name),
    );
  return removeDuplicates(names.slice(0, MAX_AUTHOR_COUNT), foldText);
}

/** Whether `text` has the form of a name: two to four capitalised words. Many titles have it too. */
export function hasNameForm(text: string): boolean {
  const words = text
    .replace(',', '')
    .split(' ')
    .filter((word) => !PARTICLE.test(word));
  return (
    !ORGANIZATION.test(text) &&
    words.length >= 2 &&
    words.length <= 4 &&
    words.every((word) => /^\p{Lu}[\p{L}.'’-]*$/u.test(word) && !TITLE_WORD.test(word))
  );
}

/** Whether `text` is a name with initials, which titles rarely are. */
export function isEvidentName(text: string): boolean {
  const initialsAndFamilyName =
    /(?:^| )(?!U\.[SKN]\.|A\.I\.)(?:\p{Lu}\. ?)+(?:\p{L}+ )?\p{Lu}\p{L}+$/u;
  return hasNameForm(text) && initialsAndFamilyName.test(orderAuthorName(text));
}
