import { isExternalUrl, resolveReference } from '../../archive/epub-paths';

/** Matches the form that `rewritePublisherCss` gives to a URL in the archive. */
export const ARCHIVE_URL_PATTERN = /url\("archive:([^"]*)"\)/g;

const KEYWORD_SIZES_PX: Record<string, number> = {
  'xx-small': 9,
  'x-small': 10,
  small: 13,
  medium: 16,
  large: 18,
  'x-large': 24,
  'xx-large': 32,
};

function rewriteUrl(original: string, reference: string, basePath: string): string {
  if (/^(data:|#)/i.test(reference)) return original;
  if (isExternalUrl(reference)) return 'none';
  return `url("archive:${encodeURIComponent(resolveReference(reference, basePath).path)}")`;
}

/** Adapts a style sheet or a style attribute to the reader's settings, and drops remote URLs. */
export function rewritePublisherCss(
  css: string,
  { basePath, isFixedLayout }: { basePath: string; isFixedLayout: boolean },
): string {
  const portableCss = css
    .replace(/\/\*[^]*?(\*\/|$)|@charset[^;]*;/g, '')
    .replace(/@import\s*("[^"]*"|'[^']*')/gi, '@import url($1)')
    .replace(
      /@namespace[^;]*;|url\(\s*(?:"([^"]*)"|'([^']*)'|([^()]*))\s*\)/gi,
      (match, ...groups: (string | undefined)[]) =>
        match.startsWith('@')
          ? match
          : rewriteUrl(match, (groups[0] ?? groups[1] ?? groups[2] ?? '').trim(), basePath),
    )
    .replace(
      /-(?:epub|webkit)-text-combine(?:-horizontal)?\s*:\s*(?:horizontal|all)/gi,
      'text-combine-upright:all',
    )
    .replace(/(?<=^|[{;\s])-epub-/gi, '');
  if (isFixedLayout) return portableCss;
  return (
    portableCss
      .replace(
        /\bfont-size\s*:\s*([\d.]+)(px|pt)\b/gi,
        (_match, size: string, unit: string) =>
          `font-size:${Number(size) / (unit.toLowerCase() === 'px' ? 16 : 12)}rem`,
      )
      .replace(
        /\bfont-size\s*:\s*((?:xx?-)?(?:small|large)|medium)\b/g,
        (_match, keyword: string) => `font-size:${(KEYWORD_SIZES_PX[keyword] ?? 16) / 16}rem`,
      )
      .replace(/\btext-align\s*:\s*justify/gi, 'text-align:var(--endleaf-text-align)')
      .replace(/\btext-align\s*:\s*left/gi, 'text-align:var(--endleaf-left-align,left)')
      .replace(
        /(?<![\w-])(?:page-)?break-(before|after)\s*:\s*(?:always|page|left|right)\b/gi,
        '-webkit-column-break-$1:always',
      )
      // The page theme is independent of the system's, and starts from the publisher's light styles.
      .replace(/\(\s*prefers-color-scheme\s*:\s*(dark|light)\s*\)/g, (_match, scheme: string) =>
        scheme === 'dark' ? '(max-width:0)' : '(min-width:0)',
      )
      // In scrolled flow the frame is as tall as its content, so `vh` would grow without limit.
      .replace(/(?<=[:\s(,])(-?[\d.]+)vh\b/g, 'calc($1 * var(--endleaf-page-height) / 100)')
  );
}
