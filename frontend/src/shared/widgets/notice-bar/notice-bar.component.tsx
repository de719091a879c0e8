import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/app-text/app-text.component';
import { Button } from '../../components/button/button.component';
import { useAppDispatch, useAppSelector } from '../../context/store.hooks';
import {
  type Notice,
  noticeDismissed,
  selectCurrentNotice,
} from '../../services/notices/notices.slice';
import { useNoticeBarStyles } from './notice-bar.styles';

const DISPLAY_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 72;
const HEADER_CLEARANCE = 56;

function NoticeView({ notice }: { notice: Notice }): ReactElement {
  const styles = useNoticeBarStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const { button } = notice;
  const position = notice.isUrgent
    ? { top: insets.top + HEADER_CLEARANCE }
    : { bottom: insets.bottom + TAB_BAR_CLEARANCE };
  return (
    <View style={[styles.container, position, { left: insets.left, right: insets.right }]}>
      <View role="alert" aria-live="polite" style={styles.bar}>
        <AppText variant="detail" style={styles.message}>
          {notice.message}
        </AppText>
        {button && (
          <Button
            variant="text"
            label={button.label}
            onPress={() => {
              dispatch(noticeDismissed());
              dispatch(button.action);
            }}
          />
        )}
      </View>
    </View>
  );
}

export function NoticeBar(): ReactElement | null {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectCurrentNotice);

  useEffect(() => {
    if (!notice) return undefined;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(() => dispatch(noticeDismissed()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  return notice && <NoticeView notice={notice} />;
}

/** Repeats an urgent notice inside a modal, exactly over the one that the modal covers. */
export function ModalNoticeBar(): ReactElement | null {
  const notice = useAppSelector(selectCurrentNotice);
  return notice?.isUrgent ? <NoticeView notice={notice} /> : null;
}
