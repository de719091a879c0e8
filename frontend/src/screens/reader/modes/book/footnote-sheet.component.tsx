import type { TextRun } from '@endleaf/contracts/engine/book';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '../../../../shared/components/app-text/app-text.component';
import { Button } from '../../../../shared/components/button/button.component';
import { BottomSheet } from '../../../../shared/components/modal/bottom-sheet.component';
import { defineThemedStyles } from '../../../../shared/theme/theme';

const useStyles = defineThemedStyles(({ spacing, typography }) => ({
  paragraph: { marginBottom: spacing.sm },
  italic: { fontStyle: 'italic' },
  bold: { fontWeight: typography.heading.fontWeight },
}));

interface FootnoteSheetProps {
  paragraphs: TextRun[][];
  onShowInBook: () => void;
  onHidden: () => void;
}

export function FootnoteSheet({
  paragraphs,
  onShowInBook,
  onHidden,
}: FootnoteSheetProps): ReactElement {
  const { t } = useTranslation('book');
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(true);

  function showInBook(): void {
    setIsVisible(false);
    onShowInBook();
  }

  return (
    <BottomSheet
      title={t('footnote.title')}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onHidden={onHidden}
    >
      {paragraphs.map((runs, paragraphIndex) => (
        <AppText key={paragraphIndex} selectable style={styles.paragraph}>
          {runs.map(({ text, isItalic, isBold }, runIndex) => (
            <Text key={runIndex} style={[isItalic && styles.italic, isBold && styles.bold]}>
              {text}
            </Text>
          ))}
        </AppText>
      ))}
      <Button variant="text" label={t('footnote.showInBook')} onPress={showInBook} />
    </BottomSheet>
  );
}
