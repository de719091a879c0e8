import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../shared/components/button/button.component';
import { BottomSheet } from '../../../shared/components/modal/bottom-sheet.component';
import { TextField } from '../../../shared/components/text-field/text-field.component';
import { SIZES } from '../../../shared/theme/tokens';
import { findPageIndex } from '../reader.labels';
import { PageThumbnail } from './page-thumbnail.component';
import type { ReaderSheetProps } from './sheet.types';
import { useSheetStyles } from './sheets.styles';

const THUMBNAIL_WIDTH = 120;

export function PagesSheet({
  session,
  openedDocument: { pages },
  isVisible,
  onClose,
}: ReaderSheetProps): ReactElement | null {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const { width } = useWindowDimensions();
  const [input, setInput] = useState({ text: '', isInvalid: false });
  if (!pages) return null;
  const currentPageIndex = session.position.location?.pageIndex ?? 0;

  const submitPage = (): void => {
    const pageIndex = findPageIndex(input.text, pages);
    setInput({ text: pageIndex === null ? input.text : '', isInvalid: pageIndex === null });
    if (pageIndex !== null) session.goToFromSheet({ pageIndex });
  };

  return (
    <BottomSheet title={t('pages.title')} isTall isVisible={isVisible} onClose={onClose}>
      <View style={styles.controls}>
        <TextField
          label={t('pages.field')}
          placeholder={t('pages.range', { pageCount: pages.count })}
          inputMode={pages.labels?.some((label) => /\D/.test(label)) ? 'text' : 'numeric'}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          value={input.text}
          errorMessage={
            input.isInvalid ? t('pages.invalid', { pageCount: pages.count }) : undefined
          }
          onChangeText={(text) => setInput({ text, isInvalid: false })}
          onSubmitEditing={submitPage}
          trailing={<Button variant="text" label={t('pages.go')} onPress={submitPage} />}
        />
      </View>
      <FlashList
        data={Array.from({ length: pages.count }, (_, pageIndex) => pageIndex)}
        numColumns={Math.max(
          3,
          Math.floor(Math.min(width, SIZES.maxContentWidth) / THUMBNAIL_WIDTH),
        )}
        initialScrollIndex={currentPageIndex || undefined}
        contentContainerStyle={styles.thumbnailGrid}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: pageIndex }) => (
          <PageThumbnail
            pages={pages}
            pageIndex={pageIndex}
            isCurrent={pageIndex === currentPageIndex}
            onPress={() => session.goToFromSheet({ pageIndex })}
          />
        )}
      />
    </BottomSheet>
  );
}
