import type { ReactElement } from 'react';
import { AppText } from '../app-text/app-text.component';
import { useListRowStyles } from './list-row.styles';

export function SectionLabel({ text }: { text: string }): ReactElement {
  const styles = useListRowStyles();
  return (
    <AppText role="heading" variant="captionBold" color="textSecondary" style={styles.sectionLabel}>
      {text}
    </AppText>
  );
}
