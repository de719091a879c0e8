// react-native-pdf has no web build, so the preview shows every PDF in the engine's view.
export { EnginePdfView as PreviewPdfView } from '@endleaf/frontend/src/shared/widgets/pdf-view/engine-pdf-view.component';
