import { decodeUrlComponent } from '../text/decode-url-component';
import { cleanLabel, MAX_LABEL_LENGTH, truncateText } from './clean-text';
import { trimSeparators } from './series/series-match';

export const BRACKET_GROUP = /\[[^[\]]*\]|\([^()]*\)|\{[^{}]*\}|【[^【】]*】/g;

const EXTENSIONS = /(?:\.(?:k?epub|pdf|cb[zr]|txt|docx?|pptx?|odt|rtf|fb2|mobi|azw3?|zip|rar))+$/i;
/** The year, language, format and group that end a dotted name: `.2019.RETAIL.EPUB.eBook-GROUP`. */
const RELEASE_SUFFIX =
  /(?:(?<=\w)\.(?:19|20)\d\d)?(?:\.(?:retail|hybrid|comic|epub|pdf|french|german|italian|spanish))*\.(?:ebook|epub|cb[zr])-[a-z]\w*$/i;
const WEBSITE = String.raw`(?:www\.)?[\w-]+\.(?:com|org|net|info|ru|li|io|me|cc)`;
const RELEASE_TAG = new RegExp(
  String.raw`^(?:\d{1,2}|(?:1[5-9]|20)\d\d|v ?\d\.\d+|retail|e?book|epub|pdf|mobi|azw3?|txt|ocr|scan(?:ned)?|digital|final|draft|copy(?: \d+)?|z-?lib(?:rary)?|pdfdrive|libgen.*|(?:isbn)? ?[\dX-]{10,17}|${WEBSITE})$`,
  'i',
);
const DOWNLOAD_SITE = new RegExp(
  String.raw`^(?:www\.[\w.-]+|[\w-]+\.(?:com|org)(?= - )|\w+pdf\.com) (?:- )?| -+ (?:${WEBSITE}|Anna['’]s Archive)$`,
  'gi',
);
const VERSION_SUFFIXES = [
  /[ _.-]+(?:v|(?:ver|version|rev|revision)[ _.]?)\d{1,3}(?:[._]\d{1,3})*[a-z]?$/i,
  /(?<!\b(?:the|cup|grand|semi|quarter|el|la|le|juicio|point))[ _.-]+final(?:[ _-]?(?:\d|version|draft|copy))?$/i,
  // A publisher's printing or beta number
  /_[pb]\d{1,2}[._]0$/i,
  /[ _.-]+(?:ocr|compressed|optimi[sz]ed|converted)$/i,
  // `Rough Draft` and `Carbon Copy` are titles, so a capitalised word after a space stays.
  /(?:[_-]| - )(?:draft|copy|revised|edited|updated|latest)(?:[ _-]?\d{1,2})?$/i,
  / (?:draft|copy|DRAFT)(?: ?\d{1,2})?$/,
];
const GENERIC_WORD =
  'scan(?:ned)?(?: document| image)?|camscanner|adobe scan|img|image|dsc|(?:new )?(?:text )?doc(?:ument)?|file|download|attachment|untitled(?: document)?|unnamed|unknown|full ?text|output|main|index|content|viewcontent|temp|tmp|pdf|print';
const IDENTIFIER_PATTERNS = [
  /^\P{L}*$/u,
  new RegExp(String.raw`^(?:${GENERIC_WORD})\P{L}*$`, 'iu'),
  // DOI, arXiv, ISBN, ASIN, Project Gutenberg, SSRN and PubMed Central
  /^(?:doi[ _:.-]?)?10\.\d{4,9}\D|^\d{4}\.\d{4,5}(?:v\d+)?$|^[\d-]{9,12}X$|^B0[\dA-Z]{8}(?:_\w+)?$/i,
  /^(?:arxiv|isbn|pg|ssrn|pmc|nihms)[ _.-]?(?:id)?\d\S*$|^\d+-(?:pdf|h|t|txt|images)$/i,
  // A journal's abbreviation with an article number
  /^(?:journal\.)?(?:[A-Z]{2,6}[a-z]{0,3}|[a-z]{1,6})[\d.-]*\d{5}$/,
  // A BibTeX key
  /^[a-z]+(?:19|20)\d\d[a-z]+$/,
  // Hashes and UUIDs
  /^(?=.*\d)[\da-f-]{8,}$/i,
  // One word with a counter, or a code that alternates between letters and digits
  /^(?:[a-z]+|[A-Z]+)\d+$|^(?=\S*\d{4})(?!\S*\p{L}{5})(?!\S*\p{Lu}\p{Ll}{2})[\w.+-]+$|^\d{4}\.[a-z-]+\.\d+$/u,
];

/** Whether a name without its extension says nothing about the work, like `scan0001` or a DOI. */
export function isIdentifier(stem: string): boolean {
  const name = stem.replace(/ ?\(\d+\)$/, '');
  return IDENTIFIER_PATTERNS.some((pattern) => pattern.test(name));
}

export function convertFullWidthForms(text: string): string {
  return text.replace(/[０-９（）［］＃]/g, (character) => character.normalize('NFKC'));
}

function decodePercentEscapes(text: string): string {
  return /%20|(?:%[\dA-F]{2}){2}/i.test(text) ? decodeUrlComponent(text) : text;
}

export function getFileStem(fileName: string): string {
  const name = cleanLabel(decodePercentEscapes(truncateText(fileName, MAX_LABEL_LENGTH)));
  return convertFullWidthForms(name).replace(EXTENSIONS, '').replace(RELEASE_SUFFIX, '').trim();
}

/** Restores the spaces that underscores, dots, plus signs or hyphens stand for. */
export function restoreSpaces(stem: string): string {
  let name = stem;
  if (!name.includes(' ')) {
    const [, slug] = /^([a-z]+(?:-[a-z]+)+_[a-z\d-]+)(?:_advanced)?$/.exec(name) ?? [];
    if (slug) return slug.replaceAll('-', ' ').replace('_', ' - ');
    // Two capitalised words are often one name, such as `JavaScript`.
    if (/^(?:[A-Z][a-z]+){3,}$/.test(name)) return name.replace(/\B[A-Z]/g, ' $&');
    if (!name.includes('_')) {
      if (/\p{L}{2}\.\S/u.test(name)) name = name.replace(/(?<!\d)\.|\.(?!\d(?!\d))/g, ' ');
      else if (/\w\+\w+\+\w/.test(name)) name = name.replaceAll('+', ' ');
      else if (name === name.toLowerCase() || /-.+-/.test(name)) {
        const hasOneCompoundWord = /^\p{Lu}\p{L}*-\p{L}+-\d+$/u.test(name);
        name = name.replace(
          hasOneCompoundWord ? /-(?=\d)/ : /(?<!\d|\b\p{Lu})-|(?<=\d)-(?!\d)|(?<=^A|-[vV]\d)-/gu,
          ' ',
        );
      }
    }
  }
  return name
    .replace(/(?<=\p{L})_ /gu, ': ')
    .replace(/[_ ]+/g, ' ')
    .trim();
}

function removeVersionSuffixes(stem: string): string {
  const name = VERSION_SUFFIXES.reduce((text, suffix) => text.replace(suffix, '') || text, stem);
  return name === stem ? stem : removeVersionSuffixes(name);
}

/** Removes release tags and version suffixes. `keepsVolume` retains a suffix such as `v03`. */
export function cleanBookName(stem: string, { keepsVolume }: { keepsVolume: boolean }): string {
  const untagged = stem
    .replace(BRACKET_GROUP, (group) => {
      const content = group.slice(1, -1).replaceAll('_', ' ').trim();
      const isTag =
        RELEASE_TAG.test(content) ||
        (!group.startsWith('(') && !/\p{L}.* #?\d{1,3}$/u.test(content));
      return isTag ? '' : group;
    })
    .replace(/^copy of |^[a-z]+\.(?:pub|net|org)_|^[ _]+|[ _.-]+$/gi, '');
  const name =
    keepsVolume && /[ _]v\d\d$/i.test(untagged) ? untagged : removeVersionSuffixes(untagged);
  return trimSeparators(restoreSpaces(name).replace(DOWNLOAD_SITE, ''));
}

/** Removes the bracketed and trailing tags that scanners and release groups add. */
export function cleanComicName(name: string): string {
  const untagged = trimSeparators(name.replace(BRACKET_GROUP, ' '));
  return trimSeparators(
    untagged.replace(/(?<=\d)(?:[ -]+(?:c2c|digital|webrip|noads|repaired))+\b.*$/i, ''),
  );
}
