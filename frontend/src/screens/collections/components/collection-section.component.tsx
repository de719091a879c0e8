import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { useCollectionsStyles } from '../collections.styles';

export function CollectionSection({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useCollectionsStyles();
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
