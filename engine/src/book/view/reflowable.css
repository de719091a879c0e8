@namespace html url(http://www.w3.org/1999/xhtml);

/* In a layer, normal declarations yield to the publisher's, and important ones override them. */
@layer endleaf {
  :root {
    box-sizing: border-box !important;
    position: static !important;
    display: block !important;
    width: var(--endleaf-frame-width) !important;
    min-width: 0 !important;
    max-width: none !important;
    height: auto !important;
    min-height: 0 !important;
    max-height: none !important;
    margin: 0 !important;
    padding: var(--endleaf-padding) !important;
    border: 0 !important;
    overflow: hidden !important;
    background: none !important;
    color: var(--endleaf-text-color) !important;
    font-family: var(--endleaf-font-family);
    font-size: calc(var(--endleaf-font-size) * var(--endleaf-font-scale, 1)) !important;
    overflow-wrap: break-word;
    touch-action: pan-y;
    -webkit-text-size-adjust: none !important;
    -webkit-tap-highlight-color: transparent;
    -webkit-touch-callout: none;
  }

  :root[data-endleaf-columns] {
    height: var(--endleaf-frame-height) !important;
    columns: var(--endleaf-column-width) auto !important;
    column-gap: var(--endleaf-column-gap) !important;
    column-fill: auto !important;
  }

  :root[data-endleaf-paginated] {
    touch-action: none;
  }

  body {
    width: auto !important;
    min-width: 0 !important;
    max-width: none !important;
    height: auto !important;
    min-height: 0 !important;
    max-height: none !important;
    margin: 0 !important;
    padding: 0 !important;
    overflow: visible !important;
    background: none !important;
    color: inherit !important;
    text-align: var(--endleaf-text-align);
    -webkit-hyphens: var(--endleaf-hyphens) !important;
    hyphens: var(--endleaf-hyphens) !important;
    -webkit-user-select: text !important;
    user-select: text !important;
  }

  body,
  p,
  li,
  dd,
  blockquote,
  div {
    line-height: var(--endleaf-line-height) !important;
  }

  p {
    --endleaf-left-align: var(--endleaf-paragraph-align);
  }

  h1,
  h2,
  h3,
  h4,
  h5,
  h6 {
    line-height: 1.25;
    hyphens: manual;
    break-after: avoid;
    text-justify: none;
  }

  div,
  p,
  figure,
  blockquote {
    max-inline-size: 100%;
  }

  sup,
  sub {
    line-height: 0;
  }

  pre {
    white-space: pre-wrap !important;
    text-align: start;
    hyphens: manual;
  }

  /* The branches of an `epub:switch` element. Its `default` branch is shown. */
  case {
    display: none !important;
  }

  img,
  video,
  svg:not(svg *) {
    box-sizing: border-box;
    max-width: var(--endleaf-image-width) !important;
    max-height: var(--endleaf-page-height) !important;
    object-fit: contain;
    break-inside: avoid;
  }

  img[width][height] {
    height: auto;
  }

  [data-endleaf-picture-page] :is(img, svg:not(svg *)) {
    display: block;
    margin-inline: auto;
  }

  [data-endleaf-picture-page][data-endleaf-paginated] body {
    min-block-size: 100% !important;
    align-content: safe center;
  }

  [data-endleaf-breakable] {
    display: flow-root !important;
    block-size: auto !important;
    overflow: visible !important;
  }

  [data-endleaf-overflow] {
    display: block !important;
    box-sizing: border-box !important;
    width: auto !important;
    max-width: 100% !important;
    margin-inline: 0 !important;
    padding-block: 0.25em;
    overflow: auto !important;
  }

  [data-endleaf-overflow]::-webkit-scrollbar {
    width: 3px;
    height: 3px;
  }

  [data-endleaf-overflow]::-webkit-scrollbar-thumb {
    background: color-mix(in srgb, var(--endleaf-text-color) 40%, transparent);
  }

  math[data-endleaf-overflow] {
    display: block math !important;
  }

  [data-endleaf-paginated] [data-endleaf-overflow] {
    max-height: var(--endleaf-page-height) !important;
  }

  :root[data-endleaf-font-override] {
    font-family: var(--endleaf-font-family) !important;
  }

  [data-endleaf-font-override] html|*:not(pre, code, kbd, samp, tt) {
    font-family: inherit !important;
  }

  [data-endleaf-color-override] :is(html|*, math, math *) {
    color: inherit !important;
    background-color: transparent !important;
    -webkit-text-fill-color: currentColor !important;
  }

  [data-endleaf-dark] html|* {
    border-color: color-mix(in srgb, currentColor 45%, transparent) !important;
    text-shadow: none !important;
  }

  [data-endleaf-dark] html|*:not(:empty) {
    background-image: none !important;
  }

  ::selection {
    background-color: rgb(74 144 226 / 45%) !important;
    color: var(--endleaf-text-color) !important;
  }

  a[href] {
    color: var(--endleaf-link-color);
  }

  [data-endleaf-color-override] a[href] {
    color: var(--endleaf-link-color) !important;
  }

  /* Black line art with a transparent background would vanish on a dark page. */
  [data-endleaf-dark]
    img:is(
      [data-endleaf-resource$='.png' i],
      [data-endleaf-resource$='.gif' i],
      [data-endleaf-resource$='.svg' i]
    )[src],
  [data-endleaf-dark] svg:not(svg *, :has(image)) {
    background-color: var(--endleaf-text-color) !important;
    color: black !important;
    filter: none !important;
  }
}
