import type { ContentsEntry } from '@endleaf/contracts/engine/reader';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { defineThemedStyles } from '../../theme/theme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../app-text/app-text.component';
import { Touchable } from '../touchable/touchable.component';

const MAX_INDENT_DEPTH = 4;
const ROWS_ABOVE_CURRENT_ENTRY = 3;

const useStyles = defineThemedStyles(({ colors, sizes, spacing }) => ({
  list: { paddingHorizontal: sizes.screenInset, paddingBottom: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  label: { flex: 1, minWidth: 0 },
}));

export interface ContentsEntryListProps {
  entries: readonly ContentsEntry[];
  currentIndex: number | undefined;
  getPageLabel?: (pageIndex: number) => string;
  onPress: (locator: string) => void;
}

export function ContentsEntryList({
  entries,
  currentIndex = -1,
  getPageLabel,
  onPress,
}: ContentsEntryListProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  return (
    <FlashList
      data={entries}
      contentContainerStyle={styles.list}
      initialScrollIndex={
        currentIndex > ROWS_ABOVE_CURRENT_ENTRY
          ? currentIndex - ROWS_ABOVE_CURRENT_ENTRY
          : undefined
      }
      renderItem={({ item: { label, locator, depth, pageIndex }, index }) => {
        const isCurrent = index === currentIndex;
        return (
          <Touchable
            testID={isCurrent ? 'current-contents-entry' : undefined}
            accessibilityHint={isCurrent ? t('navigation.currentChapter') : undefined}
            onPress={() => onPress(locator)}
            style={[styles.row, { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg }]}
          >
            <AppText
              variant={isCurrent ? 'heading' : 'body'}
              color={isCurrent ? 'accent' : 'text'}
              style={styles.label}
            >
              {label}
            </AppText>
            {pageIndex !== undefined && (
              <AppText variant="detail" color="textSecondary">
                {getPageLabel?.(pageIndex)}
              </AppText>
            )}
          </Touchable>
        );
      }}
    />
  );
}
