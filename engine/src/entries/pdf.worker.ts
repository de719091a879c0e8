import '../pdf/announce-worker-start';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
