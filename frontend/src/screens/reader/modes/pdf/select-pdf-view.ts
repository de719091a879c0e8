import type { PdfAppearance } from '@endleaf/contracts/engine/pdf';
import type { ContentInfo } from '@endleaf/contracts/item';

/** The native view draws scans with less memory. Only the engine's view has text, crop and themes. */
export function selectPdfView({
  contentInfo,
  appearance,
  hasEngineFailed,
}: {
  contentInfo: ContentInfo;
  appearance: Pick<PdfAppearance, 'cropsMargins' | 'pageTheme'>;
  hasEngineFailed: boolean;
}): 'engine' | 'native' {
  if (hasEngineFailed) return 'native';
  if (appearance.cropsMargins || appearance.pageTheme) return 'engine';
  const isTooLargeToAnalyze = contentInfo.isAnalysisPending && !contentInfo.isPasswordProtected;
  return contentInfo.hasTextLayer === false || isTooLargeToAnalyze ? 'native' : 'engine';
}
