import { useCallback, useState } from 'react';
import { useHardwareBack } from '../../shared/context/hardware-back.hooks';
import { isDownloadable, type SourceEntry } from '../../shared/domain/sources/source-entry';

export interface EntrySelection {
  /** By id, or null outside selection mode. It holds the entries, so it outlasts a search. */
  selectedEntries: ReadonlyMap<string, SourceEntry> | null;
  selectEntries: (entries: SourceEntry[]) => void;
  toggleEntry: (entry: SourceEntry) => void;
  endSelection: () => void;
}

export function useEntrySelection(): EntrySelection {
  const [selectedEntries, setSelectedEntries] = useState<EntrySelection['selectedEntries']>(null);
  const endSelection = useCallback(() => setSelectedEntries(null), []);
  useHardwareBack(selectedEntries && endSelection);
  return {
    selectedEntries,
    selectEntries: (entries) =>
      setSelectedEntries(new Map(entries.filter(isDownloadable).map((entry) => [entry.id, entry]))),
    toggleEntry: (entry) =>
      setSelectedEntries((previousEntries) => {
        const nextEntries = new Map(previousEntries);
        if (!nextEntries.delete(entry.id) && isDownloadable(entry))
          nextEntries.set(entry.id, entry);
        return nextEntries;
      }),
    endSelection,
  };
}
