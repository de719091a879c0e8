/** The oldest major versions that run the engine. pdf.js sets both. */
export const MIN_CHROMIUM_VERSION = 125;
export const MIN_SAFARI_VERSION = 18;
