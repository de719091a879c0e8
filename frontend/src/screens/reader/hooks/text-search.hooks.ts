import type { SearchMatch } from '@endleaf/contracts/engine/reader';
import { MAX_LISTED_MATCH_COUNT } from '@endleaf/contracts/limits';
import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/context/services.context';
import type { ReadingModeController } from '../modes/reading-mode';

const TYPING_DELAY_MS = 250;

export interface TextSearch {
  query: string;
  setQuery: (query: string) => void;
  matches: SearchMatch[];
  isSearching: boolean;
}

export function useTextSearch(
  searchText: NonNullable<ReadingModeController['searchText']>,
): TextSearch {
  const { crashReporter } = useServices().adapters;
  const [query, setQuery] = useState('');
  const [result, setResult] = useState({
    query: '',
    matches: [] as SearchMatch[],
    isComplete: true,
  });
  const trimmedQuery = query.trim();

  useEffect(() => {
    if (trimmedQuery === '') return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    let matches: SearchMatch[] = [];
    function publishResult(isComplete: boolean): void {
      if (!signal.aborted) setResult({ query: trimmedQuery, matches, isComplete });
    }
    function appendMatches(newMatches: SearchMatch[]): void {
      if (matches.length === MAX_LISTED_MATCH_COUNT) return;
      matches = [...matches, ...newMatches].slice(0, MAX_LISTED_MATCH_COUNT);
      publishResult(matches.length === MAX_LISTED_MATCH_COUNT);
    }
    const timer = setTimeout(() => {
      void searchText({ query: trimmedQuery, signal, onMatches: appendMatches })
        .catch((error: unknown) => signal.aborted || crashReporter.reportError(error))
        .then(() => publishResult(true));
    }, TYPING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [crashReporter, searchText, trimmedQuery]);

  const isCurrent = result.query === trimmedQuery;
  return {
    query,
    setQuery,
    matches: isCurrent ? result.matches : [],
    isSearching: trimmedQuery !== '' && !(isCurrent && result.isComplete),
  };
}
