import fc from 'fast-check';
import MarkdownIt from 'markdown-it';
import { renderAnnotationsMarkdown } from './annotations-markdown';

const parser = new MarkdownIt({ html: true });
const annotation = {
  quote: 'Quoted',
  noteText: null,
  colour: 'blue',
  percent: 12.4,
  sectionLabel: 'One',
};

function renderNote(noteText: string) {
  const markdown = renderAnnotationsMarkdown([
    { title: 'Title', authors: [], annotations: [{ ...annotation, noteText }] },
  ]);
  return /<\/blockquote>\n([^]*)<p><em>12%/.exec(parser.render(markdown))[1];
}

test('annotations are grouped under their item and chapter', () => {
  const annotations = [
    annotation,
    { ...annotation, quote: 'First\nSecond', noteText: 'Mine' },
    { ...annotation, sectionLabel: 'Two' },
  ];
  expect(
    renderAnnotationsMarkdown([{ title: 'C# <b>', authors: ['A', 'B'], annotations }]).split(
      '\n\n',
    ),
  ).toEqual([
    '# C\\# \\<b\\>',
    'A, B',
    '## One',
    '> Quoted',
    '*12% · blue*',
    '> First  \n> Second',
    'Mine',
    '*12% · blue*',
    '## Two',
    '> Quoted',
    '*12% · blue*\n',
  ]);
});

test('a blank line in a note starts a paragraph', () => {
  expect(renderNote('a\r\n\r\nb')).toBe('<p>a</p>\n<p>b</p>\n');
});

test('a note made of Markdown and HTML syntax renders as the typed text', () => {
  const token = fc.constantFrom(
    ...'\\`*_[]()<>&#|~$-+=:!.'.split(''),
    ' ',
    '    ',
    '\t',
    '1',
    'a',
    '```',
    '---',
    '<script>',
    '&amp;',
    '![a](b)',
    '| a |',
  );
  const line = fc
    .array(token, { minLength: 1 })
    .map((tokens) => tokens.join('').trimEnd())
    .filter(Boolean);
  fc.assert(
    fc.property(fc.array(line, { minLength: 1, maxLength: 4 }), (lines) => {
      expect(renderNote(lines.join('\n'))).toBe(
        `<p>${lines.map(parser.utils.escapeHtml).join('<br>\n')}</p>\n`,
      );
    }),
    { numRuns: 1000 },
  );
});
