import type { EngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import type { ViewRect } from '@endleaf/contracts/engine/reader';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PdfViewProps } from '../../../../shared/bridge/pdf-view';
import { usePreferences } from '../../../../shared/context/preferences.hooks';
import { useServices } from '../../../../shared/context/services.context';
import { useAppDispatch } from '../../../../shared/context/store.hooks';
import { getItemFile } from '../../../../shared/domain/item';
import { noticeShown } from '../../../../shared/services/notices/notices.slice';
import { pdfZoomPreferences } from '../../../../shared/services/pdf/pdf.preferences';
import type { PdfAccess } from '../../../../shared/widgets/pdf-view/pdf-password-gate.component';
import { createHighlightMark } from '../highlight-marks';
import type { ReadingModeProps } from '../reading-mode';
import { usePdfAppearance } from './pdf-appearance.hooks';
import { usePdfNavigation } from './pdf-navigation.hooks';
import { selectPdfView } from './select-pdf-view';

/** The system also ends an idle WebView. Only a second crash within this time is attributed to the file. */
const CRASH_LOOP_WINDOW_MS = 90_000;

export function usePdfReader(
  props: ReadingModeProps,
  { password, requestPassword }: PdfAccess,
): { viewName: 'engine' | 'native'; viewProps: PdfViewProps } {
  const { item, annotations } = props;
  const { contentInfo } = item;
  const { t } = useTranslation('pdf');
  const { clock } = useServices().adapters;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const { appearance } = usePdfAppearance(item.id);
  const zoomPreferences = usePreferences(pdfZoomPreferences, item.id);
  const [crashTimes, setCrashTimes] = useState<number[]>([]);
  const [hasEngineFailed, setHasEngineFailed] = useState(false);
  const viewName = selectPdfView({ contentInfo, appearance, hasEngineFailed });
  const { viewRef, reportViewport, describePassage } = usePdfNavigation(props, {
    password,
    isSearchable: viewName === 'engine' && contentInfo.hasTextLayer !== false,
    crashCount: crashTimes.length,
  });
  const highlights = useMemo(() => annotations.map(createHighlightMark), [annotations]);

  function handleMemoryFailure(): void {
    if (viewName === 'native') return props.onError(t('errors.tooLarge'));
    setHasEngineFailed(true);
    dispatch(noticeShown({ message: t('simpleView') }));
  }

  function handleCrash(): void {
    const time = clock.getTime();
    if (time - (crashTimes.at(-1) ?? -Infinity) < CRASH_LOOP_WINDOW_MS) handleMemoryFailure();
    setCrashTimes([...crashTimes, time]);
    props.onSelectionChange(null);
  }

  function handleError(code: EngineErrorCode): void {
    if (code === 'passwordRequired' || code === 'incorrectPassword') requestPassword();
    else if (code === 'entryTooLarge') handleMemoryFailure();
    else props.onError(t(code === 'internal' ? 'errors.unknown' : 'errors.damaged'));
  }

  function convertViewRect(rect: ViewRect): ViewRect {
    return { ...rect, x: rect.x + insets.left, y: rect.y + insets.top };
  }

  const viewProps: PdfViewProps = {
    ref: viewRef,
    file: getItemFile(item),
    password,
    appearance,
    highlights,
    getInitialState: () => ({
      locator: props.getCurrentLocator() ?? '1',
      ...zoomPreferences.values,
    }),
    onViewportChange: reportViewport,
    onZoomChange: (zoom) => zoomPreferences.changeValues({ zoom }),
    onTap: props.onToggleBars,
    onEndReached: props.onEndReached,
    onSelectionChange: (selection) =>
      props.onSelectionChange(
        selection && {
          ...selection,
          ...describePassage(selection.locator),
          rect: convertViewRect(selection.rect),
        },
      ),
    onHighlightPress: ({ annotationId, rect }) =>
      props.onAnnotationPress({ annotationId, rect: convertViewRect(rect) }),
    onExternalLink: props.onExternalLink,
    onCrash: handleCrash,
    onError: handleError,
  };
  return { viewName, viewProps };
}
