import type { TextSpan } from '../book/model/section-text';

export interface TextHeading extends TextSpan {
  label: string;
  depth: number;
}

interface Candidate extends TextSpan {
  label: string;
  kind: 'part' | 'chapter' | 'matter' | 'markdown' | 'display';
  /** Equal for a chapter's heading and its line in a printed table of contents. */
  key: string;
}

const MAX_HEADING_COUNT = 20_000;
const NUMBER_WORDS =
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:-\\w+)?|(?:the )?(?:first|second|third|(?:four|fif|six|seven|eigh|nin|ten|eleven|twelf|\\w+teen)th|last)|premi(?:er|ère)|primer[oa]|prim[oa]';
const NUMBER = `(?:\\d{1,5}|[ivxlcdm]{1,9}|${NUMBER_WORDS})(?![\\p{L}\\d'’])`;
const CJK_NUMBER = '[\\d０-９〇零一二三四五六七八九十百千万两兩]{1,8}';
const KEYWORD_PATTERNS: [Candidate['kind'], RegExp][] = [
  [
    'part',
    new RegExp(
      `^(?:part|book|volume|act|partie|livre|tome|acte|teil|buch|parte|libro|deel|boek|часть|книга)\\s+${NUMBER}`,
      'iu',
    ),
  ],
  [
    'chapter',
    new RegExp(
      `^(?:(?:chapter|stave|canto|letter|scene|chapitre|kapitel|cap[ií]tulo|capitolo|hoofdstuk|rozdział|глава)\\s+${NUMBER}|(?:\\d+\\.|\\p{L}+(?:tes|de|ste)) (?:kapitel|hoofdstuk))`,
      'iu',
    ),
  ],
  [
    'matter',
    /^(?:prologue|[eé]pilogue|pr[eé]face|foreword|afterword|introduction|conclusion|appendix(?: \w)?)(?=\.?$|:| [-–—])/i,
  ],
];
const CJK_PATTERNS: [Candidate['kind'], RegExp][] = [
  [
    'part',
    new RegExp(`^(?:第\\s*${CJK_NUMBER}\\s*[卷巻部](?![分队隊])|[卷巻]之?${CJK_NUMBER}(?=\\s|$))`),
  ],
  [
    'chapter',
    new RegExp(
      `^(?:【?第\\s*${CJK_NUMBER}\\s*[章回节節話话篇幕](?![合课課])|\\p{sc=Han}{1,6}第${CJK_NUMBER}$|제\\s*\\d+\\s*[장화])`,
      'u',
    ),
  ],
  [
    'matter',
    /^(?:序[章言]?|楔子|引子|前言|[后後][记記]|尾[声聲]|[终終]章|番外|プロローグ|エピローグ|あとがき)(?=\s|$)/,
  ],
];
/** A line of at most 80 characters that starts with none of a-z. The scan is linear in the source. */
const SHORT_LINE = /^[ \t\u3000]{0,60}([^\sa-z][^\r\n]{0,79})$/gm;
const NUMERAL_LINE = new RegExp(`^(?:[IVXLC]{1,8}|${CJK_NUMBER})\\.?$`);

/** Counts the blank lines before (`step` -1) or after (`step` 1) a line. A file's edge counts as many. */
function countBlankLines(source: string, offset: number, step: -1 | 1): number {
  let end = offset;
  while (/\s/.test(source.charAt(end)) && Math.abs(end - offset) < 200) end += step;
  if (end < 0 || end >= source.length) return Infinity;
  const space = step > 0 ? source.slice(offset, end) : source.slice(end + 1, offset + 1);
  return (space.match(/\r{0,2}\n|\r/g)?.length ?? 1) - 1;
}

type Classification = Pick<Candidate, 'kind' | 'key'>;

function matchPatterns(patterns: typeof KEYWORD_PATTERNS, label: string): Classification | null {
  for (const [kind, pattern] of patterns) {
    const key = pattern.exec(label)?.[0].toLowerCase();
    if (key !== undefined) return { kind, key };
  }
  return null;
}

/** Runs for every short line of a file, so the tests that reject most lines come first. */
function classifyLine(source: string, start: number, label: string): Classification | null {
  const cjkMatch =
    label.charCodeAt(0) >= 0x3000 && label.length <= 40 ? matchPatterns(CJK_PATTERNS, label) : null;
  if (cjkMatch) return /[。，；]$|。./.test(label) ? null : cjkMatch;
  const match = matchPatterns(KEYWORD_PATTERNS, label);
  if (match) {
    const title = label.slice(match.key.length);
    const isSentence = /^\p{Ll}/u.test(label) || /^,|^ \p{Ll}/u.test(title);
    return !isSentence && (title === '' || countBlankLines(source, start - 1, -1) > 0)
      ? match
      : null;
  }
  const isMarkdown = /^#{1,3} \S/.test(label);
  if (!isMarkdown && /\p{Ll}|[,，。]/u.test(label)) return null;
  const isMarked = isMarkdown || NUMERAL_LINE.test(label);
  if (!isMarked && !/^(\d.*)?\p{Lu}/u.test(label)) return null;
  const isIsolated =
    countBlankLines(source, start - 1, -1) >= (isMarked ? 1 : 2) &&
    countBlankLines(source, start + label.length, 1) > 0;
  return isIsolated ? { kind: isMarkdown ? 'markdown' : 'display', key: label } : null;
}

/** A printed table of contents lists headings back to back, and each appears again later. */
function removePrintedContents(source: string, candidates: Candidate[]): Candidate[] {
  const lastIndices = new Map(candidates.map(({ key }, index) => [key, index]));
  const areAdjacent = (first?: Candidate, second?: Candidate): boolean =>
    first !== undefined &&
    second !== undefined &&
    second.start - first.end < 100 &&
    !/\S\s*[\r\n]\s*\S|[.!?。]\s*$/.test(source.slice(first.end, second.start));
  const headings: Candidate[] = [];
  let runStart = 0;
  candidates.forEach((candidate, index) => {
    if (areAdjacent(candidate, candidates[index + 1])) return;
    const run = candidates.slice(runStart, index + 1);
    const isListing = run.filter(({ kind }) => kind === 'chapter').length > 1;
    run.forEach((member, runIndex) => {
      if (!isListing || lastIndices.get(member.key) === runStart + runIndex) headings.push(member);
    });
    runStart = index + 1;
  });
  return headings;
}

/** Appends the title that stands on its own line below a bare "Chapter 3". */
function getFullLabel(
  source: string,
  { label, key, end, kind }: Candidate,
  nextStart: number,
): string {
  if (kind === 'markdown') return label.replace(/^#+ /, '');
  if (kind !== 'chapter' || label.length > key.length + 1) return label;
  const title = /^\s+(\p{Lu}[^\r\n]{0,58}[^\s.,:;!?"”’])[ \t]*\r?\n[ \t]*\r?\n/u.exec(
    source.slice(end, Math.min(nextStart, end + 200)),
  )?.[1];
  return title ? `${label} ${title}` : label;
}

/** Lines in capitals and bare numerals count only in a file without explicit chapter headings. */
export function detectHeadings(source: string): TextHeading[] {
  const explicitCandidates: Candidate[] = [];
  const allCandidates: Candidate[] = [];
  for (const match of source.matchAll(SHORT_LINE)) {
    const line = match[1] ?? '';
    const start = match.index + match[0].length - line.length;
    const label = line.trimEnd();
    const classification = classifyLine(source, start, label);
    if (!classification) continue;
    const candidate = { ...classification, start, end: start + label.length, label };
    if (allCandidates.length < MAX_HEADING_COUNT) allCandidates.push(candidate);
    if (candidate.kind !== 'display' && explicitCandidates.push(candidate) === MAX_HEADING_COUNT)
      break;
  }
  const hasChapters =
    explicitCandidates.filter(({ kind }) => kind === 'chapter' || kind === 'markdown').length > 1;
  const candidates = removePrintedContents(
    source,
    hasChapters ? explicitCandidates : allCandidates,
  );
  let isInPart = false;
  return candidates.map((candidate, index) => {
    const { start, end, kind, label } = candidate;
    isInPart ||= kind === 'part';
    return {
      start,
      end,
      label: getFullLabel(source, candidate, candidates[index + 1]?.start ?? Infinity).replace(
        /\s+/g,
        ' ',
      ),
      depth: kind === 'markdown' ? label.indexOf(' ') - 1 : Number(isInPart && kind === 'chapter'),
    };
  });
}
