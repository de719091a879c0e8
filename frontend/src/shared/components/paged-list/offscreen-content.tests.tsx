import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import type { ListPage } from '../../domain/library/list-page';
import { useMountedCards, useOffscreenPage } from './offscreen-content.hooks';

/** Returns the results of every render pass, in one array for each of `inputs`. */
function recordRenderPasses<Input, Result>(
  useSubject: (input: Input) => Result,
  [initialProps, ...laterInputs]: [Input, ...Input[]],
): Result[][] {
  const results: Result[] = [];
  const { rerender } = renderHook((input: Input) => results.push(useSubject(input)), {
    initialProps,
  });
  const passes = [results.splice(0)];
  for (const input of laterInputs) {
    rerender(input);
    passes.push(results.splice(0));
  }
  return passes;
}

function createPage(searchText: string, offset: number): ListPage<string> {
  return { query: { searchText }, offset, totalCount: 100, entries: [] };
}

test('offscreen rows receive a new query in the second pass, and a new range in the first', () => {
  const initialPage = createPage('', 0);
  const scrolledPage = createPage('', 30);
  const searchedPage = createPage('a', 0);
  expect(recordRenderPasses(useOffscreenPage, [initialPage, scrolledPage, searchedPage])).toEqual([
    [null, initialPage],
    [scrolledPage, scrolledPage],
    [scrolledPage, searchedPage],
  ]);
});

test('offscreen cards mount in the second pass, and stay mounted when they move', () => {
  const cardWidth = Dimensions.get('window').width * 0.8;
  const useLetters = (letters: string): string =>
    useMountedCards([...letters], { cardWidth, getKey: String }).join('');
  expect(recordRenderPasses(useLetters, ['abcd', 'xabyc'])).toEqual([
    ['ab', 'abcd'],
    ['xabc', 'xabyc'],
  ]);
});
