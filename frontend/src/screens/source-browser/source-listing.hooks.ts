import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAppSelector } from '../../shared/context/store.hooks';
import type { Source, SourceFailure } from '../../shared/domain/sources/source';
import { mergePages, type SourceEntry } from '../../shared/domain/sources/source-entry';
import { foldText } from '../../shared/domain/text/fold-text';
import { useListSourcePagesInfiniteQuery } from '../../shared/services/sources/sources.api';
import { selectNetworkState } from '../../shared/store/network.slice';
import type { SourceBrowserParameters } from './source-browser.types';

const SEARCH_DEBOUNCE_MS = 400;

export interface SourceListing {
  /** Undefined until the first page has loaded. */
  entries: SourceEntry[] | undefined;
  /** The first page of `entries`. Undefined while they are filtered on the device. */
  url: string | undefined;
  /** Without it, `searchText` filters the entries on the device. */
  searchUrl: string | undefined;
  searchText: string;
  setSearchText: (text: string) => void;
  /** The text that `entries` match. */
  query: string;
  failure: SourceFailure | undefined;
  isNextPageFailure: boolean;
  hasNextPage: boolean;
  isRefreshing: boolean;
  loadNextPage: () => void;
  refreshListing: () => void;
  retryRequest: () => void;
}

function useDebouncedQuery(searchText: string): string {
  const text = searchText.trim();
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), text ? SEARCH_DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return query;
}

function filterEntries(entries: SourceEntry[], query: string): SourceEntry[] {
  const words = foldText(query).split(/\s+/);
  return entries.filter(({ title, fields }) => {
    const text = foldText([title, ...(fields?.authors ?? [])].join(' '));
    return words.every((word) => text.includes(word));
  });
}

export function useSourceListing(
  { id: sourceId, credentialRef }: Source,
  parameters: SourceBrowserParameters,
): SourceListing {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedQuery(searchText);
  const directory = useListSourcePagesInfiniteQuery({
    sourceId,
    credentialRef,
    url: parameters.breadcrumbs.at(-1)?.url,
  });
  const searchUrl = directory.currentData?.pages[0]?.searchUrl ?? parameters.searchUrl;
  const isSearching = query !== '' && searchUrl !== undefined;
  const search = useListSourcePagesInfiniteQuery(
    isSearching ? { sourceId, credentialRef, url: searchUrl, query } : skipToken,
  );
  const result = isSearching ? search : directory;
  const pages = result.currentData?.pages;
  const filterText = isSearching ? '' : query;
  const entries = useMemo(
    () => pages && (filterText ? filterEntries(mergePages(pages), filterText) : mergePages(pages)),
    [filterText, pages],
  );
  const failure = result.isFetching ? undefined : (result.error?.code as SourceFailure | undefined);
  const retryRequest = (): void =>
    void (result.isFetchNextPageError ? result.fetchNextPage() : result.refetch());

  const { isOnline } = useAppSelector(selectNetworkState);
  const handleReconnect = useEffectEvent(() => failure && retryRequest());
  useEffect(() => {
    if (isOnline) handleReconnect();
  }, [isOnline]);

  return {
    entries,
    url: filterText ? undefined : pages?.[0]?.url,
    searchUrl,
    searchText,
    setSearchText,
    query,
    failure,
    isNextPageFailure: result.isFetchNextPageError,
    hasNextPage: result.hasNextPage,
    isRefreshing: result.isFetching && pages !== undefined && !result.isFetchingNextPage,
    loadNextPage() {
      if (result.hasNextPage && !result.isFetching && !failure) void result.fetchNextPage();
    },
    refreshListing: () => void result.refetch(),
    retryRequest,
  };
}
