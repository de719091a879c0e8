import type { SourceDocument } from '../../http/source-transport';
import { getText, listChildren, parseXmlDocument } from '../parse-document';

/** Stands for the query. Unlike a template's braces, it survives URL resolution. */
export const QUERY_PLACEHOLDER = '(search-terms)';

const REQUIRED_PARAMETER_DEFAULTS = new Map([
  ['startPage', '1'],
  ['startIndex', '1'],
  ['count', '50'],
  ['language', '*'],
  ['inputEncoding', 'UTF-8'],
  ['outputEncoding', 'UTF-8'],
]);

/** Expands an OpenSearch or RFC 6570 template, with the placeholder as the only search field. */
export function expandSearchTemplate(template: string): string {
  return template.replace(
    /(?:\{|%7B)([?&]?)([\w:,?*]+)(?:\}|%7D)/gi,
    (_expression, operator: string, variables: string) => {
      const names = variables.split(',');
      const queryName = names.find((name) => /^(?:searchTerms\??|query|q)$/.test(name));
      if (operator) return queryName ? `${operator}${queryName}=${QUERY_PLACEHOLDER}` : '';
      return queryName ? QUERY_PLACEHOLDER : (REQUIRED_PARAMETER_DEFAULTS.get(variables) ?? '');
    },
  );
}

/** Returns the expanded feed template of an OpenSearch description. */
export function readSearchDescription({ text, resolveLink }: SourceDocument): string | undefined {
  const [description] = listChildren(parseXmlDocument(text), 'OpenSearchDescription');
  const urls = listChildren(description, 'Url');
  const feedUrl = urls.find((url) => /atom|opds/.test(getText(url, '@_type'))) ?? urls[0];
  return resolveLink(expandSearchTemplate(getText(feedUrl, '@_template')));
}
