const MATHML_NAMESPACE = 'http://www.w3.org/1998/Math/MathML';

/** Chromium implements only MathML Core, and would draw `mfenced` without its brackets and commas. */
export function expandFencedMath(root: Element): void {
  function createElement(name: string, ...children: (Node | string)[]): Element {
    const element = root.ownerDocument.createElementNS(MATHML_NAMESPACE, name);
    element.append(...children);
    return element;
  }

  for (const fenced of root.querySelectorAll('mfenced')) {
    const separators = [...(fenced.getAttribute('separators') ?? ',').replace(/\s/g, '')];
    const operands = [...fenced.children].flatMap((operand, index) => {
      const separator = index === 0 ? undefined : (separators[index - 1] ?? separators.at(-1));
      return separator === undefined ? [operand] : [createElement('mo', separator), operand];
    });
    const [open, close] = [fenced.getAttribute('open') ?? '(', fenced.getAttribute('close') ?? ')'];
    fenced.replaceWith(
      createElement('mrow', createElement('mo', open), ...operands, createElement('mo', close)),
    );
  }
}
