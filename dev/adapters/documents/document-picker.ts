import type { DocumentPicker } from '@endleaf/frontend/src/shared/bridge/document-picker';

export function createBrowserDocumentPicker(): DocumentPicker {
  return {};
}
