import { EngineError } from '@endleaf/contracts/engine/engine-error';
import type { PdfContract } from '@endleaf/contracts/engine/pdf';
import { parsePdfLocator } from '@endleaf/contracts/engine/pdf-locator';
import type { ParametersOf } from '@endleaf/contracts/engine/rpc';
import type { DocumentHost } from '../../host/connect-document';
import { PdfSource } from '../pdf-source';
import { estimateGeometry } from './page-geometry';
import { applyDocumentColors, PdfReader } from './pdf-reader';
import styleSheetText from './pdf-reader.css';

export async function openPdfReader(
  host: DocumentHost<PdfContract>,
  createWorker: () => Worker,
  parameters: ParametersOf<PdfContract['methods']['openDocument']>,
): Promise<PdfReader> {
  const { file, password, locator, zoom, appearance, labels } = parameters;
  document.head.appendChild(document.createElement('style')).textContent = styleSheetText;
  applyDocumentColors(appearance);
  const source = new PdfSource({
    file: host.openFile(file),
    password,
    readBinaryAsset: (name) => host.readBinaryAsset(name),
    createWorker,
  });
  const pageCount = await source.readDocument(async (pdf) => pdf.numPages);
  if (pageCount < 1) throw new EngineError('noPages', `PDF has pageCount=${pageCount}`);
  const target = parsePdfLocator(locator);
  const pageIndex = Math.min(target.pageIndex, pageCount - 1);
  const estimatedGeometry = await estimateGeometry(source, pageIndex, appearance);
  const isSinglePage = appearance.layout === 'singlePage';
  return new PdfReader(
    host,
    { source, labels, appearance },
    { pageCount, target, zoom, isSinglePage, estimatedGeometry },
  );
}
