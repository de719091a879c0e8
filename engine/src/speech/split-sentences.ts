/** Longer utterances delay a pause on some engines, and Android rejects 4,000 characters. */
const MAX_SENTENCE_LENGTH = 300;

/** `Intl.Segmenter` ends a sentence after a title or an initial. */
const ABBREVIATION_AT_END =
  /(?:^|[\s“"(.])(?:Mrs?|Ms|Dr|St|Prof|Capt|Col|Gen|Rev|Mme|Mlle|Sra?|Hr|Fr|[A-HJ-Z])\. *$/;

function findCutIndex(text: string): number {
  const head = text.slice(0, MAX_SENTENCE_LENGTH);
  const prefix =
    /^.{100,}(?:[,;:] |[—、，；])/s.exec(head) ??
    /^.+\s/s.exec(head) ??
    /^.+[^\ud800-\udbff]/s.exec(head);
  return prefix?.[0].length ?? head.length;
}

/** Splits text into consecutive spans, each a sentence or a clause of a very long one. */
export function splitSentences(text: string): { start: number; end: number }[] {
  const segmenter = new Intl.Segmenter(undefined, { granularity: 'sentence' });
  const spans: { start: number; end: number }[] = [];
  let start = 0;
  function endSpan(end: number): void {
    spans.push({ start, end });
    start = end;
  }
  // Segmenting line by line avoids the segmenter's copy of its whole input for each segment.
  for (const { 0: line, index: lineStart } of text.matchAll(/[^\n]+\n?|\n/g)) {
    for (const { segment, index } of segmenter.segment(line)) {
      const end = lineStart + index + segment.length;
      if (end < text.length && ABBREVIATION_AT_END.test(segment)) continue;
      while (end - start > MAX_SENTENCE_LENGTH)
        endSpan(start + findCutIndex(text.slice(start, end)));
      endSpan(end);
    }
  }
  return spans;
}
