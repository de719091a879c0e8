import { isExternalUrl, resolveReference } from '../../archive/epub-paths';

/** The archive path of the image, medium or style sheet that a view loads into the element. */
export const RESOURCE_ATTRIBUTE = 'data-endleaf-resource';
/** The archive path that relative URLs in the root's inline styles are resolved against. */
export const BASE_PATH_ATTRIBUTE = 'data-endleaf-base';
/** The target of a link: a locator or an external URL. */
export const LINK_ATTRIBUTE = 'data-endleaf-link';

const ACTIVE_ELEMENTS =
  'script, iframe, frame, embed, base, meta[http-equiv], link, track, picture > source, set, animate';
const ACTIVE_ATTRIBUTES =
  /^(on.+|src|href|srcset|poster|background|ping|action|formaction|target|autoplay|autofocus|loading|contenteditable|data-endleaf.*)$/i;

function createReplacement(element: Element, name: string): Element {
  const replacement = element.ownerDocument.createElementNS('http://www.w3.org/1999/xhtml', name);
  element.replaceWith(replacement);
  return replacement;
}

function convertObject(object: Element): void {
  const isImage = object.getAttribute('type')?.startsWith('image/');
  const replacement = createReplacement(object, isImage ? 'img' : 'span');
  if (isImage) replacement.setAttribute('src', object.getAttribute('data') ?? '');
  else replacement.append(...object.childNodes);
}

function sanitizeAttributes(element: Element, basePath: string): void {
  let reference: string | undefined;
  for (const name of element.getAttributeNames()) {
    const localName = name.slice(name.indexOf(':') + 1);
    if (!ACTIVE_ATTRIBUTES.test(localName)) continue;
    if (localName === 'src' || localName === 'href') reference = element.getAttribute(name)?.trim();
    element.removeAttribute(name);
  }
  if (reference === undefined) return;
  const isExternal = isExternalUrl(reference);
  if (element.localName === 'a' || element.localName === 'area') {
    const { path, fragment } = resolveReference(reference, basePath);
    element.setAttribute(LINK_ATTRIBUTE, isExternal ? reference : `${path}#${fragment}`);
    // A real URL would let the browser connect to its host speculatively.
    element.setAttribute('href', '#');
  } else if (reference.startsWith('#') && element.closest('svg')) {
    element.setAttribute('href', reference);
  } else if (reference.startsWith('data:image/')) {
    element.setAttribute(element.localName === 'img' ? 'src' : 'href', reference);
  } else if (!isExternal) {
    element.setAttribute(RESOURCE_ATTRIBUTE, resolveReference(reference, basePath).path);
  }
}

/**
 * Removes whatever would run or make a request, so that the Content Security Policy has nothing to
 * block. Elements are replaced one for one, which keeps CFIs valid against the original file.
 */
export function sanitizeSection(root: Element, basePath: string): void {
  root.querySelectorAll('object').forEach(convertObject);
  for (const element of [root, ...root.querySelectorAll('*')]) {
    if (element.hasAttributes()) sanitizeAttributes(element, basePath);
  }
  for (const element of root.querySelectorAll(ACTIVE_ELEMENTS)) {
    const isStyleSheet = element.matches('link[rel~="stylesheet" i]:not([rel~="alternate" i])');
    const replacement = createReplacement(element, isStyleSheet ? 'style' : 'template');
    for (const name of isStyleSheet ? [RESOURCE_ATTRIBUTE, 'media'] : []) {
      const value = element.getAttribute(name);
      if (value !== null) replacement.setAttribute(name, value);
    }
  }
  // A name on these elements would shadow the document's property of that name.
  for (const element of root.querySelectorAll('img[name], form[name]'))
    element.removeAttribute('name');
  root.setAttribute(BASE_PATH_ATTRIBUTE, basePath);
}
