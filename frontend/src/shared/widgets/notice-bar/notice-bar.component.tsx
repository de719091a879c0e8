import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/app-text/app-text.component';
import { Button } from '../../components/button/button.component';
import { useAppDispatch, useAppSelector } from '../../context/store.hooks';
import { noticeDismissed, selectCurrentNotice } from '../../services/notices/notices.slice';
import { useNoticeBarStyles } from './notice-bar.styles';

const DISPLAY_DURATION_MS = 6000;
const TAB_BAR_CLEARANCE = 72;

export function NoticeBar(): ReactElement | null {
  const styles = useNoticeBarStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectCurrentNotice);

  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => dispatch(noticeDismissed()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (!notice) return null;
  const { button } = notice;
  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_CLEARANCE }]}>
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
