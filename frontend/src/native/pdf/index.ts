import Pdf from 'react-native-pdf';
import { resolveStoragePath } from '../files';
import { createPdfView } from './pdf.adapter';

export const NativePdfView = createPdfView({ Pdf, resolveStoragePath });
