body {
  background: var(--background);
  touch-action: none;
  -webkit-user-select: none;
  user-select: none;
}

main {
  position: absolute;
  overflow: clip;
  transform-origin: 0 0;
}

main.scrolled {
  overflow: hidden auto;
  overflow-anchor: none;
  overscroll-behavior: contain;
  scrollbar-width: none;
  touch-action: pan-y;
}

/* Holds the scroll position while a frame is being laid out again. */
main.scrolled::before {
  content: '';
  display: block;
  height: var(--content-height);
}

iframe {
  position: absolute;
  border: 0;
  visibility: hidden;
  transform-origin: 0 0;
  -webkit-user-select: text;
  user-select: text;
}

dialog {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  overflow: clip;
  background: var(--background);
  touch-action: none;
}

dialog figure {
  display: grid;
  height: 100%;
  margin: 0;
  place-items: center;
  transform-origin: 0 0;
}

dialog img {
  width: min(100vw, 100vh * var(--aspect-ratio));
  background: white;
  pointer-events: none;
}

dialog button {
  position: absolute;
  top: calc(var(--inset-top) + 8px);
  right: calc(var(--inset-right) + 8px);
  width: 44px;
  height: 44px;
  padding: 11px;
  border: 0;
  border-radius: 50%;
  outline: none;
  background: rgb(8 7 11 / 72%);
  stroke: white;
  stroke-linecap: round;
  stroke-width: 2;
}
