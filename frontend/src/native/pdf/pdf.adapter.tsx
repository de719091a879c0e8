import {
  MAX_PDF_ZOOM,
  formatPdfPosition,
  parsePdfLocator,
} from '@endleaf/contracts/engine/pdf-locator';
import type { PdfViewportChange } from '@endleaf/contracts/engine/pdf';
import {
  type ComponentType,
  type ReactElement,
  type RefAttributes,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PdfProps, PdfRef } from 'react-native-pdf';
import type { PdfViewProps } from '../../shared/bridge/pdf-view';

export interface PdfLibrary {
  Pdf: ComponentType<PdfProps & RefAttributes<PdfRef>>;
  platform: string;
  resolveStoragePath: (path: string) => string;
}

export const ZOOM_REPORT_DELAY_MS = 300;
const FIT_POLICIES = { width: 0, wholePage: 2 } as const;
const PAGE_GAP = 8;
const MAX_TAP_DISTANCE = 10;

/** One load of the file. Android reloads it whenever a native property changes, so none does. */
function LoadedPdf({
  library: { Pdf, platform, resolveStoragePath },
  ref,
  ...props
}: PdfViewProps & { library: PdfLibrary }): ReactElement {
  const pdfRef = useRef<PdfRef>(null);
  const [initial] = useState(() => {
    const { locator, zoom } = props.getInitialState();
    return { pageIndex: parsePdfLocator(locator).pageIndex, zoom };
  });
  const tracked = useRef({
    pageIndex: initial.pageIndex,
    pageCount: 0,
    /** What a page change means. The library also reports changes while it loads and jumps. */
    gestureCause: null as 'scroll' | 'turn' | 'link' | null,
    touchStart: { x: 0, y: 0 },
    zoomTimer: undefined as ReturnType<typeof setTimeout> | undefined,
  }).current;
  const isSinglePage = props.appearance.layout === 'singlePage';

  function reportPage(requestedIndex: number, cause: PdfViewportChange['cause']): void {
    const { pageCount } = tracked;
    const pageIndex = Math.max(0, Math.min(requestedIndex, pageCount - 1));
    tracked.pageIndex = pageIndex;
    props.onViewportChange({
      cause,
      locator: formatPdfPosition({ pageIndex, y: 0 }),
      pageCount,
      progress: pageIndex,
      isAtEnd: pageIndex === pageCount - 1,
    });
  }

  function showPage(pageIndex: number, cause: 'jump' | 'turn'): void {
    if (tracked.pageCount === 0) return;
    tracked.gestureCause = null;
    reportPage(pageIndex, cause);
    pdfRef.current?.setPage(tracked.pageIndex + 1);
  }

  useImperativeHandle(ref, () => ({
    goTo: (locator) => showPage(parsePdfLocator(locator).pageIndex, 'jump'),
    turnPage(step) {
      if (tracked.pageIndex + step === tracked.pageCount) props.onEndReached();
      else showPage(tracked.pageIndex + step, 'turn');
    },
  }));

  function handleTouchStart({ nativeEvent }: GestureResponderEvent): void {
    tracked.touchStart = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    tracked.gestureCause = isSinglePage ? 'turn' : 'scroll';
  }

  // The library follows internal links without an event, so a page change after a tap is one.
  function handleTouchEnd({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const distance = Math.hypot(pageX - tracked.touchStart.x, pageY - tracked.touchStart.y);
    if (distance < MAX_TAP_DISTANCE) tracked.gestureCause = 'link';
  }

  function handleScaleChange(scale: number): void {
    if (!tracked.gestureCause) return;
    if (tracked.gestureCause === 'link') tracked.gestureCause = 'scroll';
    // Android reports the scale relative to the first frame, which already has the initial zoom.
    const zoom = platform === 'android' ? scale * initial.zoom : scale;
    clearTimeout(tracked.zoomTimer);
    tracked.zoomTimer = setTimeout(
      () => props.onZoomChange(Math.max(1, Math.min(zoom, MAX_PDF_ZOOM))),
      ZOOM_REPORT_DELAY_MS,
    );
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
    >
      <Pdf
        ref={pdfRef}
        source={{ uri: `file://${encodeURI(resolveStoragePath(props.file.path))}` }}
        password={props.password ?? ''}
        page={initial.pageIndex + 1}
        scale={initial.zoom}
        maxScale={MAX_PDF_ZOOM}
        fitPolicy={isSinglePage ? FIT_POLICIES.wholePage : FIT_POLICIES.width}
        horizontal={isSinglePage}
        enablePaging={isSinglePage}
        spacing={PAGE_GAP}
        enableTextSelection={false}
        renderActivityIndicator={() => <View />}
        style={{ flex: 1, backgroundColor: props.appearance.backgroundColor }}
        onLoadComplete={(pageCount) => {
          if (pageCount < 1) return props.onError('noPages');
          Object.assign(tracked, { pageCount, gestureCause: null });
          reportPage(tracked.pageIndex, 'layout');
        }}
        onPageChanged={(pageNumber) => {
          if (tracked.gestureCause && pageNumber - 1 !== tracked.pageIndex)
            reportPage(pageNumber - 1, tracked.gestureCause);
        }}
        onScaleChanged={handleScaleChange}
        onPageSingleTap={() => props.onTap()}
        onPressLink={props.onExternalLink}
        onError={({ message }) =>
          props.onError(/password/i.test(message) ? 'passwordRequired' : 'corruptFile')
        }
      />
    </View>
  );
}

export function createPdfView(library: PdfLibrary): ComponentType<PdfViewProps> {
  return function NativePdfView(props) {
    const { layout, backgroundColor } = props.appearance;
    // The library computes its fit and the unit of its scale once, so a new width needs a new view.
    const { width } = useWindowDimensions();
    return <LoadedPdf key={`${layout}/${backgroundColor}/${width}`} library={library} {...props} />;
  };
}
