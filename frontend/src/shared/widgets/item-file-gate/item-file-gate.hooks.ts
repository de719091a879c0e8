import { useEffect, useState } from 'react';
import { useServices } from '../../context/services.context';
import { useAppSelector, useAppStore } from '../../context/store.hooks';
import type { Item } from '../../domain/item';
import {
  type DownloadBlocker,
  prepareItem,
  selectDownloadBlocker,
} from '../../services/sync/prepare-item';
import { selectSyncLink } from '../../services/sync/sync.slice';

interface ItemAvailability {
  status: 'checking' | 'downloading' | 'ready' | DownloadBlocker;
  /** 0 to 100, while downloading. */
  percent: number;
  retryDownload: () => void;
}

export function useItemAvailability({ id, fileHash, fileUri, sizeBytes }: Item): ItemAvailability {
  const services = useServices();
  const store = useAppStore();
  // A library that has never synced has all its files, and opens them without a check.
  const [status, setStatus] = useState<ItemAvailability['status']>(() =>
    selectSyncLink(store.getState()) ? 'checking' : 'ready',
  );
  const [percent, setPercent] = useState(0);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const isReady = status === 'ready';
  // Reconnecting, signing in or subscribing starts another attempt.
  const downloadBlocker = useAppSelector((state) =>
    isReady ? null : selectDownloadBlocker(state),
  );

  useEffect(() => {
    if (isReady) return;
    const controller = new AbortController();
    const { signal } = controller;
    function onProgress(transferredBytes: number): void {
      if (signal.aborted) return;
      setStatus('downloading');
      setPercent(Math.floor((transferredBytes / Math.max(sizeBytes, 1)) * 100));
    }
    void prepareItem(
      { services, signal },
      { store, item: { id, fileHash, fileUri, sizeBytes }, onProgress },
    ).then((blocker) => {
      if (!signal.aborted) setStatus(blocker ?? 'ready');
    });
    return () => controller.abort();
  }, [services, store, id, fileHash, fileUri, sizeBytes, isReady, downloadBlocker, attemptIndex]);

  return {
    status,
    percent,
    retryDownload() {
      setStatus('checking');
      setAttemptIndex((index) => index + 1);
    },
  };
}
