import { rewritePublisherCss } from './publisher-css';

test.each([
  ['p{font-size:12pt}', 'p{font-size:1rem}'],
  ['p{font-size: x-large}b{font-size:smaller}', 'p{font-size:1.5rem}b{font-size:smaller}'],
  ['p{background:url( "../a b.png?v=1" )}', 'p{background:url("archive:EPUB%2Fa%20b.png")}'],
  ['p{background:url(https://example.com/a.png)}', 'p{background:none}'],
  ['@import "b.css";', '@import url("archive:EPUB%2Fcss%2Fb.css");'],
  [
    '@namespace epub url(http://www.idpf.org/2007/ops);',
    '@namespace epub url(http://www.idpf.org/2007/ops);',
  ],
  ['html{-epub-writing-mode:vertical-rl}', 'html{writing-mode:vertical-rl}'],
  ['@media (prefers-color-scheme: dark){}', '@media (max-width:0){}'],
  ['img{height:90vh}', 'img{height:calc(90 * var(--endleaf-page-height) / 100)}'],
])('rewrites %s', (css, expectedCss) => {
  expect(rewritePublisherCss(css, { basePath: 'EPUB/css/a.css', isFixedLayout: false })).toBe(
    expectedCss,
  );
});
