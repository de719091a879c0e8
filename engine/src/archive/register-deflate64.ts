// Registers zip.js's JavaScript codec. Without exports, a dynamic import bundles no ZIP writer.
import '@zip.js/zip.js/lib/zip-core-native.js';
