import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useAppTheme } from '../../../shared/theme/theme';
import type { OpenedDocument } from '../modes/reading-mode';
import { getPageLabel } from '../reader.labels';
import { useSheetStyles } from './sheets.styles';

interface PageThumbnailProps {
  pages: NonNullable<OpenedDocument['pages']>;
  pageIndex: number;
  isCurrent: boolean;
  onPress: () => void;
}

export function PageThumbnail({
  pages,
  pageIndex,
  isCurrent,
  onPress,
}: PageThumbnailProps): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useSheetStyles();
  const { colors, sizes } = useAppTheme();
  const [result, setResult] = useState<{ pageIndex: number; uri: string | null } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const publishResult = (uri: string | null): void =>
      void (controller.signal.aborted || setResult({ pageIndex, uri }));
    pages
      .loadThumbnail({ pageIndex, signal: controller.signal })
      .then(publishResult, () => publishResult(null));
    return () => controller.abort();
  }, [pageIndex, pages]);

  // The list recycles cells, so the result may belong to the page that this cell showed before.
  const uri = result?.pageIndex === pageIndex ? result.uri : undefined;
  const label = getPageLabel(pageIndex, pages);
  return (
    <Touchable aria-label={t('page', { label })} onPress={onPress} style={styles.thumbnailCell}>
      <View style={[styles.thumbnail, isCurrent && styles.currentThumbnail]}>
        {uri === null && <ImageOff size={sizes.icon} color={colors.textSecondary} />}
        {uri != null && (
          <Image
            source={uri}
            accessibilityLabel=""
            contentFit="contain"
            cachePolicy="memory"
            recyclingKey={uri}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <AppText
        variant={isCurrent ? 'captionBold' : 'caption'}
        color={isCurrent ? 'accent' : 'textSecondary'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
