import type { Size } from '@endleaf/contracts/geometry';
import { useCallback, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { useLatestValue } from '../../../../shared/context/latest-value.hooks';
import { usePreferences } from '../../../../shared/context/preferences.hooks';
import { useServices } from '../../../../shared/context/services.context';
import {
  type ComicSession,
  openComicSession,
} from '../../../../shared/services/comic/comic-session';
import {
  comicPreferences,
  getComicScope,
  resolveComicSettings,
} from '../../../../shared/services/comic/comic.preferences';
import type { ReadingModeProps } from '../reading-mode';
import { resolveJumpTarget } from './comic-locator';
import { ComicPresenter, type ViewStatus } from './comic-presenter';
import type { Camera } from './stage/camera';
import { createStage, type Stage } from './stage/stage';
import { createStageGesture } from './stage/stage-gestures';
import { useCameraReports } from './stage/stage.hooks';

const INITIAL_STATUS: ViewStatus = { label: '', isLoading: true, placeholders: [] };

/** Returns null while the comic opens. A failure goes to `onError`. */
export function useComicSession(
  { item, onError }: ReadingModeProps,
  password: string | undefined,
): ComicSession | null {
  const services = useServices();
  const { t } = useTranslation('comic');
  const failureMessage = t('openFailed');
  const [session, setSession] = useState<ComicSession | null>(null);

  useEffect(() => {
    let isMounted = true;
    const pendingSession = openComicSession({ services, item, password }).catch(() => null);
    void pendingSession.then((openedSession) => {
      if (!isMounted) return;
      setSession(openedSession);
      if (!openedSession) onError(failureMessage);
    });
    return () => {
      isMounted = false;
      void pendingSession.then((openedSession) => openedSession?.close());
    };
  }, [failureMessage, item, onError, password, services]);

  return session;
}

export interface ComicStageProps {
  session: ComicSession;
  viewport: Size;
  modeProps: ReadingModeProps;
}

export function useComicStage({ session, viewport, modeProps }: ComicStageProps): {
  stage: Stage;
  gesture: ComposedGesture;
  status: ViewStatus;
} {
  const { ref, item, bookmarkLocators, onOpen, onToggleBars } = modeProps;
  const services = useServices();
  const { values } = usePreferences(comicPreferences, getComicScope(item));
  const viewOptions = useMemo(
    () => ({ ...resolveComicSettings(values, item.contentInfo.isRightToLeft), viewport }),
    [item, values, viewport],
  );
  const latest = useLatestValue({ modeProps, viewOptions });
  const [stage] = useState(createStage);
  const [status, setStatus] = useState(INITIAL_STATUS);
  const presenter = useRef<ComicPresenter | null>(null);

  useEffect(() => {
    presenter.current = new ComicPresenter(
      {
        services,
        session,
        stage,
        getModeProps: () => latest.current.modeProps,
        onStatusChange: setStatus,
      },
      latest.current.viewOptions,
    );
    return () => {
      presenter.current?.dispose();
      presenter.current = null;
    };
  }, [latest, services, session, stage]);
  useEffect(() => presenter.current?.setViewOptions(viewOptions), [viewOptions]);
  useEffect(() => presenter.current?.refreshView(), [bookmarkLocators]);

  const { isRightToLeft } = viewOptions;
  useEffect(() => {
    onOpen({
      contents: [],
      isRightToLeft,
      isSearchable: false,
      pages: { count: session.pageCount, loadThumbnail: session.loadThumbnail },
    });
  }, [isRightToLeft, onOpen, session]);

  useImperativeHandle(
    ref,
    () => ({
      goTo: (target) =>
        presenter.current?.navigator.goTo(resolveJumpTarget(target, session.pageCount)),
      turnPage: (direction) => presenter.current?.navigator.moveOneStep(direction),
    }),
    [session],
  );

  const handleCameraMove = useCallback(
    (camera: Camera, commandNumber: number) =>
      presenter.current?.handleCameraMove(camera, commandNumber),
    [],
  );
  useCameraReports(stage, handleCameraMove);

  const gesture = useMemo(
    () =>
      createStageGesture(stage, {
        onSwipe: (direction) =>
          presenter.current?.navigator.moveOneStep(direction, { isSwipe: true }),
        onEdgeTap: (direction) => presenter.current?.navigator.moveOneStep(direction),
        onDoubleTap: (point) => presenter.current?.navigator.handleDoubleTap(point),
        onCenterTap: () => onToggleBars(),
      }),
    [onToggleBars, stage],
  );
  return { stage, gesture, status };
}
