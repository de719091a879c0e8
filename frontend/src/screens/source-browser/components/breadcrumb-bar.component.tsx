import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../shared/components/app-text/app-text.component';
import { Touchable } from '../../../shared/components/touchable/touchable.component';
import { useAppTheme } from '../../../shared/theme/theme';
import { useSourceBrowserStyles } from '../source-browser.styles';

interface BreadcrumbBarProps {
  /** From the root to the current directory. */
  titles: string[];
  onNavigateUp: (levelCount: number) => void;
}

export function BreadcrumbBar({ titles, onNavigateUp }: BreadcrumbBarProps): ReactElement {
  const { t } = useTranslation('sources');
  const styles = useSourceBrowserStyles();
  const { colors, sizes } = useAppTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const ancestorTitles = titles.slice(0, -1);
  return (
    <ScrollView
      ref={scrollViewRef}
      role="navigation"
      aria-label={t('browser.path')}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.breadcrumbs}
      contentContainerStyle={styles.breadcrumbList}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      {ancestorTitles.map((title, index) => (
        <Fragment key={index}>
          <Touchable
            style={styles.breadcrumb}
            onPress={() => onNavigateUp(ancestorTitles.length - index)}
          >
            <AppText variant="detail" color="accent" numberOfLines={1}>
              {title}
            </AppText>
          </Touchable>
          <ChevronRight size={sizes.iconSmall} color={colors.textSecondary} />
        </Fragment>
      ))}
      <View style={styles.breadcrumb}>
        <AppText variant="detail" color="textSecondary" numberOfLines={1}>
          {titles.at(-1)}
        </AppText>
      </View>
    </ScrollView>
  );
}
