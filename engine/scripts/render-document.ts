import { createHash } from 'node:crypto';

/**
 * Wraps a bundled script in an HTML document. Book frames inherit the document's policy, which
 * allows no script but this one and no network request. Workers inherit it too, and the RAR
 * decoder's bindings need 'unsafe-eval'; a book cannot use it because none of its scripts runs.
 */
export function renderDocument(script: string): string {
  // "<!--" followed by "<script" makes the HTML tokenizer ignore the closing script tag.
  const inlineScript = script.replaceAll('<!--', '\\x3C!--');
  const scriptHash = createHash('sha256').update(inlineScript).digest('base64');
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${scriptHash}' 'unsafe-eval'`,
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    'media-src blob:',
    'frame-src blob:',
    'worker-src blob:',
    "form-action 'none'",
    "base-uri 'none'",
  ].join('; ');
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Endleaf</title>',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
    '<meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,user-scalable=no,viewport-fit=cover">',
    '<style>html,body{margin:0;height:100%;overflow:hidden;-webkit-text-size-adjust:none;-webkit-tap-highlight-color:transparent}</style>',
    `</head><body><script>${inlineScript}</script></body></html>`,
  ].join('');
}
