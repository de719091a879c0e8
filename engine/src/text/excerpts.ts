export const EXCERPT_LENGTH = 140;

/** Marks the start of text that was cut from a longer one, and removes a partial first word. */
export function markCutStart(text: string): string {
  return `…${text.replace(/^\S{0,20} |^[\uDC00-\uDFFF]/, '')}`;
}

/** Marks the end of text that was cut from a longer one, and removes a partial last word. */
export function markCutEnd(text: string): string {
  return `${text.replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, '')}…`;
}

/** Returns the first words of `text`, as a bookmark shows them. */
export function createExcerpt(text: string): string {
  return text.length > EXCERPT_LENGTH ? markCutEnd(text.slice(0, EXCERPT_LENGTH)) : text;
}
