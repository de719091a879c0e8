import type { BookFont } from '@endleaf/contracts/engine/book';
import { getEnclosingElement, type SectionText } from '../model/section-text';

export const FONT_FAMILIES: Record<BookFont, string> = {
  publisher: 'Literata, Georgia, serif',
  serif: 'Literata, Georgia, serif',
  sans: '-apple-system, Roboto, sans-serif',
  dyslexic: 'OpenDyslexic, sans-serif',
};

const BUNDLED_FAMILIES: Partial<Record<BookFont, { family: string; subsets: string[] }>> = {
  serif: { family: 'Literata', subsets: ['latin-ext', 'vietnamese', 'cyrillic', 'greek', 'latin'] },
  dyslexic: { family: 'OpenDyslexic', subsets: ['latin'] },
};
BUNDLED_FAMILIES.publisher = BUNDLED_FAMILIES.serif;

/** A subset with a pattern is loaded only for text that needs it. */
const SUBSETS: Record<string, { unicodeRange: string; pattern?: RegExp }> = {
  latin: {
    unicodeRange: 'U+0-FF, U+131, U+152-153, U+2BB-2BC, U+2000-206F, U+20AC, U+2122, U+2212',
  },
  'latin-ext': {
    unicodeRange: 'U+100-2AF, U+1E00-1E9F',
    pattern: /[\u0100-\u0151\u0154-\u02AF\u1E00-\u1E9F]/,
  },
  vietnamese: { unicodeRange: 'U+1A0-1B0, U+1EA0-1EF9', pattern: /[\u1EA0-\u1EF9]/ },
  cyrillic: { unicodeRange: 'U+400-491', pattern: /[\u0400-\u045F]/ },
  greek: { unicodeRange: 'U+370-3FF', pattern: /[\u0370-\u03FF]{2}/ },
};
const VARIANTS = ['400-normal', '400-italic', '700-normal', '700-italic'];

/** Each installed face is decompressed at once, so a section gets only the variants of its text. */
function listUsedVariants({ segments }: SectionText): Set<string> {
  const variants = new Set(['400-normal']);
  for (const element of new Set(segments.map(({ node }) => getEnclosingElement(node)))) {
    const { fontWeight, fontStyle } = getComputedStyle(element);
    variants.add(
      `${Number(fontWeight) > 500 ? 700 : 400}-${fontStyle === 'normal' ? 'normal' : 'italic'}`,
    );
  }
  return variants;
}

/** Installs the bundled fonts from bytes, which are usable at once and so cause no second layout. */
export class ReaderFonts {
  private readonly readAsset: (name: string) => Promise<Uint8Array<ArrayBuffer>>;
  private readonly files = new Map<string, Promise<Uint8Array<ArrayBuffer>>>();
  private readonly installedFiles = new WeakMap<Document, Set<Uint8Array>>();

  constructor(readAsset: ReaderFonts['readAsset']) {
    this.readAsset = readAsset;
  }

  loadFaces(
    font: BookFont,
    text = '',
  ): Promise<
    { family: string; bytes: Uint8Array<ArrayBuffer>; descriptors: FontFaceDescriptors }[]
  > {
    const { family = '', subsets = [] } = BUNDLED_FAMILIES[font] ?? {};
    const neededSubsets = subsets.filter((subset) => SUBSETS[subset]?.pattern?.test(text) ?? true);
    return Promise.all(
      neededSubsets.flatMap((subset) =>
        VARIANTS.map(async (variant) => {
          const name = `fonts/${family}/${family}-${subset}-${variant}.woff2`.toLowerCase();
          const file = this.files.get(name) ?? this.readAsset(name);
          this.files.set(name, file);
          const [weight, style] = variant.split('-');
          const unicodeRange = subsets.length > 1 ? SUBSETS[subset]?.unicodeRange : undefined;
          return { family, bytes: await file, descriptors: { weight, style, unicodeRange } };
        }),
      ),
    );
  }

  async installFont(target: Document, font: BookFont, text: SectionText): Promise<void> {
    const installedFiles = this.installedFiles.get(target) ?? new Set();
    this.installedFiles.set(target, installedFiles);
    const faces = await this.loadFaces(font, text.value);
    const usedVariants = listUsedVariants(text);
    for (const { family, bytes, descriptors } of faces) {
      if (!usedVariants.has(`${descriptors.weight}-${descriptors.style}`)) continue;
      if (installedFiles.has(bytes) || !target.defaultView) continue;
      installedFiles.add(bytes);
      target.fonts.add(new target.defaultView.FontFace(family, bytes, descriptors));
    }
  }
}
