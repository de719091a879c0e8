import type { TextLine } from '@endleaf/contracts/engine/analysis-jobs';
import { isSideways, type TextRun } from './text-runs';

const MAX_LINES_PER_PAGE = 200;
const MAX_LINE_LENGTH = 400;

function splitLines(runs: readonly TextRun[]): TextRun[][] {
  const lines: TextRun[][] = [[]];
  for (const run of runs) {
    lines.at(-1)?.push(run);
    if (run.isLineEnd) lines.push([]);
  }
  return lines.filter((line) => line.some((run) => run.text.trim() !== ''));
}

/** Joins runs into lines. A line has the font size of its longest run, which ignores drop caps. */
export function buildTextLines(runs: readonly TextRun[], pageHeight: number): TextLine[] {
  return splitLines(runs)
    .slice(0, MAX_LINES_PER_PAGE)
    .map((line) => {
      const longestRun = line.reduce((longest, run) =>
        run.text.trim().length > longest.text.trim().length ? run : longest,
      );
      const text = line.map((run) => run.text).join('');
      return {
        text: text.replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH),
        // Margin stamps and diagonal watermarks are large, and must not be taken for the title.
        fontSize: isSideways(longestRun) ? 0 : Math.round(longestRun.fontSize * 10) / 10,
        top: Math.round(((longestRun.y - longestRun.fontSize) / pageHeight) * 1000) / 1000,
      };
    });
}
