import * as picker from '@react-native-documents/picker';
import { requireNativeModule } from 'expo';
import type { DocumentPicker } from '../../shared/bridge/document-picker';
import { resolveStoragePath } from '../files';
import { createDocumentPicker, type DocumentAccessModule } from './documents.adapter';

export function createNativeDocumentPicker(): DocumentPicker {
  const documentAccess = requireNativeModule<DocumentAccessModule>('DocumentAccess');
  return createDocumentPicker({ picker, documentAccess, resolveStoragePath });
}
