import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PAGE_THEME_NAMES, PAGE_THEMES, type PageThemeName } from '../../theme/palettes';
import { defineThemedStyles } from '../../theme/theme';
import { AppText } from '../app-text/app-text.component';
import { Touchable } from '../touchable/touchable.component';

const useStyles = defineThemedStyles(({ colors, radii, spacing }) => ({
  group: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  outline: {
    flex: 1,
    padding: spacing.xxs,
    borderRadius: radii.lg,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  selectedOutline: { borderColor: colors.accent },
  tile: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.md },
}));

export function PageThemeTiles({
  value,
  onChange,
}: {
  value: PageThemeName;
  onChange: (theme: PageThemeName) => void;
}): ReactElement {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('appearance.theme')} style={styles.group}>
      {PAGE_THEME_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          aria-label={t(`appearance.themes.${name}`)}
          onPress={() => onChange(name)}
          style={[styles.outline, name === value && styles.selectedOutline]}
        >
          <View style={[styles.tile, { backgroundColor: PAGE_THEMES[name].background }]}>
            <AppText variant="title" style={{ color: PAGE_THEMES[name].text }}>
              {t('appearance.sample')}
            </AppText>
            <AppText variant="caption" style={{ color: PAGE_THEMES[name].text }}>
              {t(`appearance.themes.${name}`)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
