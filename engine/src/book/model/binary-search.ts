/** Returns the first index below `length` that satisfies a monotonic predicate, or `length`. */
export function findFirstIndex(length: number, predicate: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Returns the index of the first element that satisfies a monotonic predicate, or the length. */
export function findFirstElementIndex<Element>(
  elements: readonly Element[],
  predicate: (element: Element) => boolean,
): number {
  return findFirstIndex(elements.length, (index) => predicate(elements[index] as Element));
}
