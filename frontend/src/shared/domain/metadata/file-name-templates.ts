import { parseAuthors } from './author-names';

export interface TemplateMatch {
  authors: string[];
  /** May still contain a series, release tags and underscores. */
  title: string;
}

/** `Family - 2017 - Title`, `Family_2017_Title` and `Family (2017) Title`, from reference managers. */
const CITATION_TEMPLATE =
  /^(?<authors>\p{Lu}[\p{L}'’-]+(?:[ _]et[ _]al\.?|[ _](?:and|&)[ _]\p{Lu}[\p{L}'’-]+)?)(?: - |[ _])\(?(?:19|20)\d\d[a-z]?(?:\)? - |\)[._ ]+|_)(?<title>.*\p{L}.*)$/u;

/** Names that a program composed, and whose fixed parts reveal the order of their fields. */
const TEMPLATES = [
  // `Title -- Author -- Year -- Publisher -- MD5`
  /^(?<title>.+?) -- (?:(?<authors>\D+?) -- )?(?:.+ -- )?[\da-f]{32}\b/,
  // `Title (Author) (site.org)` and `Title by Author (site.org)`
  /^(?<title>.+)[ _]\((?<authors>[^()\d]+)\)[ _]\((?:[\w-]+\.org|z-library)\)/i,
  /^(?<title>.+) by (?<authors>[^()\d]+) \([\w-]+\.org\)/,
  // `_site.com_Title_-_Author`
  /^_\w+\.com_(?<title>.+)_-_(?<authors>\D+)$/,
  // `[Series 4] Author - Title (Year, Publisher) - site.li`
  /^(?<series>\[[^\]]+\] )?(?<authors>\D+?) - (?<title>.+) \(\d{4}, [^()]+\).* - [a-z]+\.[a-z]{2,3}$/,
  // `(Publisher's series) Author - Title-Publisher (Year)`
  /^(?:\([^()]+\) )?(?<authors>\D+?) - (?<title>.+?\S)-(?:[A-Z][^-]* (?:Press|Publishing|Publications|Verlag)|Addison|Apress|Elsevier|McGraw|O['’]Reilly|Pearson|Routledge|Springer|Wiley)[^()]* \(\d{4}\)$/,
  // Conference proceedings: `Family_Title_CVPR_2016_paper` and `NIPS-2012-title-Paper`
  /^[^_]+_(?<title>.+)_[A-Z]{4,5}_\d{4}_paper$/,
  /^[A-Z]\w+-\d{4}-(?<title>[a-z\d-]+)-Paper(?:-\w+)?$/,
];

/** `Taxes - 2021 - Receipts` has the form of a citation, so one needs `et al` or `isArticle`. */
export function matchNameTemplate(
  stem: string,
  { isArticle }: { isArticle: boolean },
): TemplateMatch | null {
  const allowsCitation = isArticle || /^\D+[ _]et[ _]al[._ (-]+\d{4}/.test(stem);
  for (const template of allowsCitation ? [...TEMPLATES, CITATION_TEMPLATE] : TEMPLATES) {
    const { series = '', authors = '', title } = template.exec(stem)?.groups ?? {};
    if (title === undefined) continue;
    // An underscore before a space replaces a semicolon.
    const authorList = authors.replaceAll('_ ', '; ').replaceAll('_', ' ');
    return { authors: parseAuthors([authorList]), title: series + title };
  }
  return null;
}
