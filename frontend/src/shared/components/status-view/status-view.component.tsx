import type { LucideIcon } from 'lucide-react-native';
import BookX from 'lucide-react-native/icons/book-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, useWindowDimensions, View } from 'react-native';
import { useAppTheme } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';
import { Button } from '../button/button.component';
import { useStatusViewStyles } from './status-view.styles';

/** In a shorter window, the icon would push the next step out of view. */
const MIN_ICON_WINDOW_HEIGHT = 480;

export interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error or offline state that fills its parent. */
export function StatusView({
  icon: Icon,
  title,
  message,
  children,
}: StatusViewProps): ReactElement {
  const styles = useStatusViewStyles();
  const { colors, sizes } = useAppTheme();
  const { height, fontScale } = useWindowDimensions();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      {height >= MIN_ICON_WINDOW_HEIGHT * fontScale && (
        <View style={styles.icon}>
          <Icon size={sizes.iconLarge} color={colors.accent} strokeWidth={1.5} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const styles = useStatusViewStyles();
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('loading')} size="large" color={colors.accent} />
    </View>
  );
}

/** The state of a failed database query. */
export function LoadErrorView({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusView icon={TriangleAlert} title={t('loadFailedTitle')} message={t('loadFailedMessage')}>
      <Button label={t('retry')} onPress={() => onRetry()} />
    </StatusView>
  );
}

/** The state of a screen whose item has been deleted. */
export function MissingItemView({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['itemDetails', 'common']);
  return (
    <StatusView icon={BookX} title={t('missingTitle')} message={t('missingMessage')}>
      <Button label={t('common:close')} onPress={() => onClose()} />
    </StatusView>
  );
}
