import { XMLParser } from 'fast-xml-parser';
import { decode } from 'html-entities';
import { decodeXml } from './decode-xml';

/** Element and attribute names are lower case and have no namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  /** The trimmed text of the element and its descendants. */
  text: string;
}

type OrderedNode = Record<string, unknown>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  cdataPropName: '#cdata',
  // Entities that a DOCTYPE defines are never expanded. `convertNodes` decodes the standard ones.
  processEntities: false,
});

function convertNodes(nodes: OrderedNode[]): Pick<XmlElement, 'children' | 'text'> {
  const children: XmlElement[] = [];
  let text = '';
  for (const { ':@': attributes = {}, ...content } of nodes) {
    const [name, value] = Object.entries(content)[0] ?? ['#text', ''];
    if (name === '#text') {
      text += decode(value as string, { scope: 'strict' });
    } else if (name === '#cdata') {
      text += (value as OrderedNode[])[0]?.['#text'] ?? '';
    } else {
      const inner = convertNodes(value as OrderedNode[]);
      text += inner.text;
      children.push({
        name: name.toLowerCase(),
        attributes: Object.fromEntries(
          Object.entries(attributes as Record<string, string>).map(([key, attribute]) => [
            key.toLowerCase(),
            decode(attribute, { scope: 'strict' }).trim(),
          ]),
        ),
        children: inner.children,
        text: inner.text.trim(),
      });
    }
  }
  return { children, text };
}

/** Returns the document node, whose child is the root element. Throws for malformed markup. */
function parseXml(source: Uint8Array | string): XmlElement {
  const text = typeof source === 'string' ? source : decodeXml(source);
  const nodes = parser.parse(text) as OrderedNode[];
  return { name: '#document', attributes: {}, ...convertNodes(nodes) };
}

/** For optional metadata, whose damage must not prevent an import: malformed markup is empty. */
export function parseOptionalXml(source: Uint8Array | string): XmlElement {
  try {
    return parseXml(source);
  } catch {
    return parseXml('');
  }
}

/** Returns the descendants with a lower-case local `name`, in document order. */
export function findElements(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap((child) =>
    child.name === name ? [child, ...findElements(child, name)] : findElements(child, name),
  );
}

/** Returns the first non-empty text among the descendants with a lower-case local `name`. */
export function findText(parent: XmlElement, name: string): string | undefined {
  return findElements(parent, name).find((element) => element.text)?.text;
}
