import { LIMITS } from '@endleaf/contracts/limits';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../../../shared/components/app-text/app-text.component';
import { useAppTheme } from '../../../../../shared/theme/theme';
import { useComicStyles } from '../comic.styles';
import type { PagePlaceholder } from '../images/scene-builder';
import { projectRect } from '../stage/camera';
import { getCamera, type Stage } from '../stage/stage';

interface PagePlaceholderViewProps extends PagePlaceholder {
  stage: Stage;
  viewportHeight: number;
}

/** A spinner or a message that stays centred on its page as the camera moves. */
export function PagePlaceholderView({
  stage: { x, y, scale },
  viewportHeight,
  pageIndex,
  rect,
  failure,
}: PagePlaceholderViewProps): ReactElement {
  const { t } = useTranslation('comic');
  const styles = useComicStyles();
  const { colors, sizes } = useAppTheme();
  const positionStyle = useAnimatedStyle(() => {
    const projected = projectRect(rect, getCamera({ x, y, scale }));
    return {
      transform: [
        { translateX: projected.x + (projected.width - rect.width) / 2 },
        { translateY: projected.y + (projected.height - viewportHeight) / 2 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.placeholder, { width: rect.width }, positionStyle]}>
      {failure === undefined ? (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      ) : (
        <>
          <ImageOff size={sizes.iconLarge} color={colors.textSecondary} strokeWidth={1.5} />
          <AppText variant="heading" style={styles.centeredText}>
            {t('pageFailedTitle', { pageNumber: pageIndex + 1 })}
          </AppText>
          <AppText variant="detail" color="textSecondary" style={styles.centeredText}>
            {t(`pageFailures.${failure}`, { megapixels: LIMITS.imagePixelCount / 1_000_000 })}
          </AppText>
        </>
      )}
    </Animated.View>
  );
}
