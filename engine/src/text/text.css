h2 {
  margin: 1.5em 0 1.2em;
  font-size: 1.25em;
  line-height: 1.3;
  text-align: center;
}

p {
  margin: 0.8em 0 0;
}

p.line {
  margin-top: 0;
  padding-inline-start: 1.5em;
  text-indent: -1.5em;
  text-align: start;
  hyphens: manual;
}

p.line.group-start {
  margin-top: 0.8em;
}

body > p:first-child {
  margin-top: 0;
}

pre {
  margin: 1em 0 0;
  font-size: 0.75em;
  tab-size: 4;
}
