export function PreviewPdfView(): null {
  return null;
}
