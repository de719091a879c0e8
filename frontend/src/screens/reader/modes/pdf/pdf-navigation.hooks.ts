import type { PdfStructure, PdfViewportChange } from '@endleaf/contracts/engine/pdf';
import { formatPdfPosition } from '@endleaf/contracts/engine/pdf-locator';
import type { TextSelection } from '@endleaf/contracts/engine/reader';
import { type RefObject, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { PdfViewHandle } from '../../../../shared/bridge/pdf-view';
import { useServices } from '../../../../shared/context/services.context';
import { getItemFile } from '../../../../shared/domain/item';
import { loadPdfThumbnail } from '../../../../shared/services/pdf/pdf-thumbnails';
import { describeSection } from '../../reader.labels';
import type { JumpTarget, OpenedDocument, ReadingModeProps } from '../reading-mode';
import { describeLocation, findSection, getLocatorProgress, listSections } from './pdf-location';

const EMPTY_STRUCTURE: PdfStructure = { outline: [], pageLabels: null };

export interface PdfNavigation {
  viewRef: RefObject<PdfViewHandle | null>;
  reportViewport: (change: PdfViewportChange) => void;
  describePassage: (locator: string) => Pick<TextSelection, 'percent' | 'sectionLabel'>;
}

function convertJumpTarget(target: JumpTarget, pageCount: number): string {
  if ('locator' in target) return target.locator;
  const pageIndex =
    'pageIndex' in target ? target.pageIndex : Math.floor((target.percent / 100) * pageCount);
  return formatPdfPosition({ pageIndex, y: 0 });
}

/** Translates between the shell and whichever PDF view is mounted. */
export function usePdfNavigation(
  { ref, item, bookmarkLocators, onOpen, onLocationChange }: ReadingModeProps,
  options: { password: string | undefined; isSearchable: boolean; crashCount: number },
): PdfNavigation {
  const { password, isSearchable, crashCount } = options;
  const services = useServices();
  const viewRef = useRef<PdfViewHandle>(null);
  const viewportRef = useRef<PdfViewportChange | null>(null);
  const [pageCount, setPageCount] = useState(0);
  /** The value of `crashCount` when a view last reported, which identifies one load of the file. */
  const [loadId, setLoadId] = useState<number | null>(null);
  const [structure, setStructure] = useState(EMPTY_STRUCTURE);
  const sections = useMemo(() => listSections(structure.outline), [structure]);

  const openedDocument = useMemo(
    (): OpenedDocument => ({
      contents: structure.outline,
      isRightToLeft: false,
      isSearchable,
      pages: {
        count: pageCount,
        labels: structure.pageLabels ?? undefined,
        loadThumbnail: (request) => loadPdfThumbnail(services, { ...request, item, password }),
      },
    }),
    [isSearchable, item, pageCount, password, services, structure],
  );
  useEffect(() => {
    if (pageCount > 0) onOpen(openedDocument);
  }, [onOpen, openedDocument, pageCount]);

  useEffect(() => {
    if (loadId === null || structure !== EMPTY_STRUCTURE) return;
    const file = getItemFile(item);
    const pendingStructure =
      viewRef.current?.readStructure?.() ??
      services.engine.runJob({
        name: 'readPdfStructure',
        parameters: { password },
        file,
        lane: 'interactive',
      });
    // The document is still readable without its outline and page labels.
    pendingStructure.then(setStructure, () => undefined);
  }, [item, loadId, password, services, structure]);

  useEffect(() => {
    if (!viewportRef.current) return;
    const location = describeLocation(viewportRef.current, sections, bookmarkLocators);
    onLocationChange({ location, cause: 'layout' });
  }, [bookmarkLocators, onLocationChange, sections]);

  function findPassageSection(locator: string): { pageIndex: number; sectionLabel: string } {
    const progress = getLocatorProgress(locator);
    const sectionLabel = findSection(sections, progress)?.label ?? '';
    return { pageIndex: Math.floor(progress), sectionLabel };
  }

  useImperativeHandle(ref, () => ({
    goTo: (target) => viewRef.current?.goTo(convertJumpTarget(target, pageCount)),
    turnPage: (direction) => viewRef.current?.turnPage(direction === 'forward' ? 1 : -1),
    clearSelection: () => viewRef.current?.clearSelection?.(),
    searchText: async ({ onMatches, ...request }) =>
      viewRef.current?.searchText?.({
        ...request,
        onMatches: (matches) =>
          onMatches(matches.map((match) => ({ ...match, ...findPassageSection(match.locator) }))),
      }),
  }));

  return {
    viewRef,
    reportViewport(change) {
      viewportRef.current = change;
      setPageCount(change.pageCount);
      setLoadId(crashCount);
      const location = describeLocation(change, sections, bookmarkLocators);
      onLocationChange({ location, cause: change.cause });
    },
    describePassage: (locator) => ({
      percent: (getLocatorProgress(locator) / pageCount) * 100,
      sectionLabel: describeSection(findPassageSection(locator), openedDocument),
    }),
  };
}
