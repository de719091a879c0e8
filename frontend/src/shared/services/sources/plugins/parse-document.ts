import { type X2jOptions, XMLParser } from 'fast-xml-parser';
import { decode } from 'html-entities';
import type { z } from 'zod';
import { SourceError } from '../../../domain/sources/source';
import { classifyUnexpectedBody } from '../http/request-failures';

/** An element without attributes or children is its text. Attribute names start with `@_`. */
export type XmlNode = string | { [name: string]: XmlNode | XmlNode[] | undefined };

/** Names lose their namespace prefix, because servers choose their own prefixes. */
export function parseXmlDocument(text: string, options: X2jOptions = {}): XmlNode {
  try {
    return new XMLParser({
      ignoreAttributes: false,
      removeNSPrefix: true,
      parseTagValue: false,
      // Entities that a DOCTYPE defines are never expanded. `getText` decodes the standard ones.
      processEntities: false,
      jPath: false,
      ...options,
    }).parse(text) as XmlNode;
  } catch {
    throw new SourceError(classifyUnexpectedBody(text));
  }
}

export function listChildren(node: XmlNode | undefined, name: string): XmlNode[] {
  const children = typeof node === 'object' ? (node[name] ?? []) : [];
  return Array.isArray(children) ? children : [children];
}

/** Returns the undecoded text of the first child or attribute called `name`, or an empty string. */
export function getRawText(node: XmlNode | undefined, name: string): string {
  const [child = ''] = listChildren(node, name);
  return typeof child === 'string' ? child : getRawText(child, '#text');
}

export function decodeEntities(text: string): string {
  return text.includes('&') ? decode(text, { scope: 'strict' }) : text;
}

export function getText(node: XmlNode | undefined, name: string): string {
  return decodeEntities(getRawText(node, name));
}

export function parseJsonDocument<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new SourceError(classifyUnexpectedBody(text));
  }
}
