import type { HighlightMark } from '@endleaf/contracts/engine/reader';
import type { Annotation } from '@endleaf/contracts/reading';
import { ANNOTATION_SWATCHES } from '../../../shared/theme/palettes';

export function createHighlightMark({ id, locator, colour, noteText }: Annotation): HighlightMark {
  return { id, locator, color: ANNOTATION_SWATCHES[colour], hasNote: noteText !== null };
}
