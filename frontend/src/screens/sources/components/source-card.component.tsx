import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import type { Palette } from '../../../shared/theme/palettes';
import { useAppTheme } from '../../../shared/theme/theme';
import { useSourcesStyles } from '../sources.styles';

export interface SourceCardProps {
  name: string;
  /** States in words what `statusColor` shows. */
  statusText: string;
  statusColor: keyof Palette;
  /** Shown below the status. */
  details?: ReactNode;
  onPress?: () => void;
  /** Buttons at the end of the card. */
  children: ReactNode;
}

/** A watched directory or a server, with a status dot. */
export function SourceCard({
  name,
  statusText,
  statusColor,
  details,
  onPress,
  children,
}: SourceCardProps): ReactElement {
  const styles = useSourcesStyles();
  const { colors } = useAppTheme();
  const content = (
    <>
      <View style={[styles.statusDot, { backgroundColor: colors[statusColor] }]} />
      <View style={styles.cardText}>
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {statusText}
        </AppText>
        {details}
      </View>
    </>
  );
  return (
    <View testID="source-card" style={styles.card}>
      {onPress ? (
        <Touchable style={styles.cardBody} onPress={() => onPress()}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.cardBody}>{content}</View>
      )}
      {children}
    </View>
  );
}
