const XHTML_NAMESPACE = 'http://www.w3.org/1999/xhtml';
const SELF_CLOSING_TAG =
  /<(?!(?:area|base|br|col|hr|img|input|link|meta|source|wbr)[\s/])([a-z][\w:-]*)(\s[^<>]*)?\/>/gi;

const parser = new DOMParser();
const entityReplacements = new Map<string, string>();

function convertEntity(entity: string): string {
  const replacement =
    entityReplacements.get(entity) ??
    Array.from(
      parser.parseFromString(`<body>${entity}`, 'text/html').body.textContent,
      (character) => `&#${character.codePointAt(0)};`,
    ).join('');
  entityReplacements.set(entity, replacement);
  return replacement;
}

/** Corrects the commonest XML errors in books: leading space, HTML entities and bare ampersands. */
export function repairXml(source: string): string {
  return source
    .trimStart()
    .replace(
      /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);)(?:\w+;)?/g,
      (match) => (match.startsWith('&') ? convertEntity(match) : match),
    );
}

function parseHtml(source: string): Document {
  // The HTML parser ignores the slash in `<title/>`, and would read the rest of the file as a title.
  return parser.parseFromString(
    `<!doctype html>${source.replace(SELF_CLOSING_TAG, '<$1$2></$1>')}`,
    'text/html',
  );
}

/** Returns an inert document with a head and a body. Markup that is not XHTML or SVG is read as HTML. */
export function parseSection(source: string): Document {
  const parsed = parser.parseFromString(repairXml(source), 'application/xhtml+xml');
  const root = parsed.documentElement;
  if (parsed.querySelector('parsererror')) return parseHtml(source);
  if (root.localName === 'svg') {
    const wrapper = parseHtml('');
    wrapper.body.append(root);
    return wrapper;
  }
  if (root.namespaceURI !== XHTML_NAMESPACE || !parsed.body) return parseHtml(source);
  if (!parsed.head) root.prepend(parsed.createElementNS(XHTML_NAMESPACE, 'head'));
  return parsed;
}

/** Wraps a spine item that is a bitmap. */
export function createImageDocument(path: string): Document {
  return parseHtml(`<img alt="" src="/${path.split('/').map(encodeURIComponent).join('/')}">`);
}
