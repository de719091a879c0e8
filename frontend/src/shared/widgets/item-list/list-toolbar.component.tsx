import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/app-text.component';
import { defineThemedStyles } from '../../theme/theme';

const useStyles = defineThemedStyles(({ sizes, spacing }) => ({
  toolbar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenInset,
    paddingRight: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, marginRight: spacing.sm },
}));

/** A line of text at the left, and buttons at the right. */
export function ListToolbar({
  text,
  children,
}: {
  text: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <AppText testID="list-summary" variant="detail" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}
