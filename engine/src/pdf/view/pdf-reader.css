.scroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  overflow-anchor: none;
  overscroll-behavior: none contain;
  touch-action: pan-x pan-y;
  scrollbar-width: none;
  outline: none;
  -webkit-user-select: none;
  user-select: none;
}

.scroller::-webkit-scrollbar {
  display: none;
}

.sizer {
  position: relative;
  overflow: clip;
}

.surface,
.sheet {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.page {
  position: absolute;
  contain: strict;
  background: var(--paper);
  outline: 1px solid color-mix(in srgb, var(--ink) 14%, transparent);
  font:
    16px/1.4 system-ui,
    sans-serif;
  color: color-mix(in srgb, var(--ink) 70%, var(--paper));
}

.page.is-distant {
  opacity: 0;
  pointer-events: none;
}

.canvases,
.marks,
.failure,
.selection-backdrop {
  position: absolute;
  inset: 0;
}

.canvases,
.marks,
.link {
  pointer-events: none;
}

.canvases canvas,
.line,
.link {
  position: absolute;
}

.failure {
  display: grid;
  place-items: center;
  padding: 32px;
  text-align: center;
  background: var(--paper);
}

.sheet.has-marks {
  mix-blend-mode: multiply;
}

.is-dark .sheet.has-marks {
  mix-blend-mode: screen;
}

.line {
  border-radius: 3px;
  background: color-mix(in srgb, currentcolor 70%, white);
}

.is-dark .line {
  background: color-mix(in srgb, currentcolor 36%, black);
}

.has-note .line {
  border-bottom: 3px solid color-mix(in srgb, currentcolor 70%, black);
}

.match {
  color: #ffe14d;
}

.match.is-current {
  color: #ff9632;
}

.match.is-current .line {
  outline: 4px solid currentcolor;
}

/* pdf.js sets the custom properties and `data-main-rotation`. */
.text-layer {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  top: 0;
  left: 0;
  overflow: clip;
  line-height: 1;
  transform-origin: 0 0;
}

.text-layer[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}

.text-layer[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}

.text-layer[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}

.text-layer > * {
  -webkit-user-select: text;
  user-select: text;
}

.text-layer > :is(span, br) {
  position: absolute;
  z-index: 1;
  color: transparent;
  white-space: pre;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size) * var(--font-height, 0px));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1))
    scale(calc(1 / var(--min-font-size)));
  transform-origin: 0 0;
}

.text-layer > span::selection {
  color: transparent;
  background: rgb(60 130 255 / 32%);
}

.text-layer > br::selection {
  background: transparent;
}
