import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { PdfViewHandle } from '../../shared/bridge/pdf-view';
import { createPdfView, type PdfLibrary, ZOOM_REPORT_DELAY_MS } from './pdf.adapter';

function emitLibraryEvent(name: string, ...parameters: unknown[]) {
  fireEvent(screen.getByTestId('library'), name, ...parameters);
}

function performTouch(distance: number) {
  emitLibraryEvent('touchStart', { nativeEvent: { pageX: 0, pageY: 0 } });
  emitLibraryEvent('touchEnd', { nativeEvent: { pageX: 0, pageY: distance } });
}

function renderView(platform = 'ios') {
  const setPage = jest.fn();
  const Pdf: PdfLibrary['Pdf'] = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ setPage }));
    return <View testID="library" {...props} />;
  };
  const PdfView = createPdfView({
    Pdf,
    platform,
    resolveStoragePath: (path) => `/App Data/${path}`,
  });
  const props = {
    ref: createRef<PdfViewHandle>(),
    file: { path: 'files/a.pdf', sizeBytes: 1 },
    password: 'secret',
    appearance: {
      layout: 'continuous',
      cropsMargins: false,
      pageTheme: null,
      backgroundColor: 'black',
    } as const,
    highlights: [],
    getInitialState: jest.fn(() => ({ locator: '12@0.4', zoom: 2 })),
    onViewportChange: jest.fn(),
    onZoomChange: jest.fn(),
    onTap: jest.fn(),
    onEndReached: jest.fn(),
    onSelectionChange: jest.fn(),
    onHighlightPress: jest.fn(),
    onExternalLink: jest.fn(),
    onCrash: jest.fn(),
    onError: jest.fn(),
  };
  render(<PdfView {...props} />);
  emitLibraryEvent('loadComplete', 40);
  const listReports = () =>
    props.onViewportChange.mock.calls.map(([{ cause, locator }]) => `${cause} ${locator}`);
  return { PdfView, props, setPage, listReports };
}

test('opens at the stored page, and ignores the page changes of loading', () => {
  const { listReports } = renderView();
  expect(screen.getByTestId('library').props).toMatchObject({
    source: { uri: 'file:///App%20Data/files/a.pdf' },
    page: 12,
    scale: 2,
    password: 'secret',
  });
  emitLibraryEvent('pageChanged', 1);
  expect(listReports()).toEqual(['layout 12']);
});

test('tells a scroll, a link and a jump apart', () => {
  const { props, setPage, listReports } = renderView();
  performTouch(200);
  emitLibraryEvent('pageChanged', 13);
  performTouch(0);
  emitLibraryEvent('pageChanged', 30);
  props.ref.current!.goTo('99:3');
  emitLibraryEvent('pageChanged', 39);
  expect(listReports()).toEqual(['layout 12', 'scroll 13', 'link 30', 'jump 40']);
  expect(setPage.mock.calls).toEqual([[40]]);

  props.ref.current!.turnPage(1);
  expect(props.onEndReached).toHaveBeenCalledTimes(1);
});

test('keeps its native properties until the layout changes', () => {
  const { PdfView, props } = renderView();
  props.getInitialState.mockReturnValue({ locator: '20', zoom: 1 });
  screen.rerender(<PdfView {...props} />);
  expect(screen.getByTestId('library').props).toMatchObject({ page: 12, scale: 2 });
  screen.rerender(
    <PdfView {...props} appearance={{ ...props.appearance, layout: 'singlePage' }} />,
  );
  expect(screen.getByTestId('library').props).toMatchObject({ page: 20, enablePaging: true });
});

test.each([
  ['ios', 1.5],
  ['android', 3],
])('reports the zoom once a pinch on %s has ended', (platform, expectedZoom) => {
  jest.useFakeTimers();
  const { props } = renderView(platform);
  performTouch(100);
  for (const scale of [1.2, 1.5]) emitLibraryEvent('scaleChanged', scale);
  jest.advanceTimersByTime(ZOOM_REPORT_DELAY_MS);
  jest.useRealTimers();
  expect(props.onZoomChange.mock.calls).toEqual([[expectedZoom]]);
});

test.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed.', 'corruptFile'],
])('converts the error "%s"', (message, expectedCode) => {
  const { props } = renderView();
  emitLibraryEvent('error', new Error(message));
  expect(props.onError).toHaveBeenCalledWith(expectedCode);
});
