import { BOOK_FLOWS, BOOK_FONTS } from '@endleaf/contracts/engine/book';
import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ToolbarButton } from '../../components/button/toolbar-button.component';
import { OptionChips, type OptionChipsProps } from '../../components/chip/option-chips.component';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import { PageThemeTiles } from '../../components/page-theme-tiles/page-theme-tiles.component';
import { SettingRow } from '../../components/setting-row/setting-row.component';
import { ValueSlider } from '../../components/value-slider/value-slider.component';
import { defineThemedStyles } from '../../theme/theme';
import { PreferenceScopeRow } from '../preference-scope/preference-scope-row.component';
import { useScopedPreferences } from '../preference-scope/scoped-preferences.hooks';
import { useBookThemeName } from './book-theme.hooks';
import { bookPreferences, FONT_SIZE_RANGE, LINE_SPACINGS, MARGINS } from './book.preferences';

const useStyles = defineThemedStyles(({ spacing }) => ({
  sizeControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  sizeSlider: { flex: 1 },
}));

function ChoiceRow<Value extends string>(props: OptionChipsProps<Value>): ReactElement {
  return (
    <SettingRow label={props.label}>
      <OptionChips {...props} />
    </SettingRow>
  );
}

/** The settings for EPUB and TXT. With a `scope`, they can be kept for that item alone. */
export function BookAppearanceFields({ scope }: { scope?: string }): ReactElement {
  const { t } = useTranslation('book');
  const styles = useStyles();
  const { values, changeValues, ...scopeControls } = useScopedPreferences(bookPreferences, scope);
  const themeName = useBookThemeName(scope);
  const { fontSize } = values;
  return (
    <>
      <PageThemeTiles value={themeName} onChange={(theme) => changeValues({ theme })} />
      <SettingRow label={t('appearance.fontSize')} value={String(fontSize)}>
        <View style={styles.sizeControls}>
          <ToolbarButton
            icon={AArrowDown}
            label={t('appearance.smallerText')}
            disabled={fontSize <= FONT_SIZE_RANGE.min}
            onPress={() => changeValues({ fontSize: fontSize - 1 })}
          />
          <ValueSlider
            label={t('appearance.fontSize')}
            value={fontSize}
            minimumValue={FONT_SIZE_RANGE.min}
            maximumValue={FONT_SIZE_RANGE.max}
            step={1}
            onValueChange={(value) => changeValues({ fontSize: value })}
            style={styles.sizeSlider}
          />
          <ToolbarButton
            icon={AArrowUp}
            label={t('appearance.largerText')}
            disabled={fontSize >= FONT_SIZE_RANGE.max}
            onPress={() => changeValues({ fontSize: fontSize + 1 })}
          />
        </View>
      </SettingRow>
      <ChoiceRow
        label={t('appearance.font')}
        options={BOOK_FONTS}
        value={values.font}
        getOptionLabel={(font) => t(`appearance.fonts.${font}`)}
        onChange={(font) => changeValues({ font })}
      />
      <ChoiceRow
        label={t('appearance.flow')}
        options={BOOK_FLOWS}
        value={values.flow}
        getOptionLabel={(flow) => t(`appearance.flows.${flow}`)}
        onChange={(flow) => changeValues({ flow })}
      />
      <ChoiceRow
        label={t('appearance.lineSpacing')}
        options={LINE_SPACINGS}
        value={values.lineSpacing}
        getOptionLabel={(spacing) => t(`appearance.lineSpacings.${spacing}`)}
        onChange={(lineSpacing) => changeValues({ lineSpacing })}
      />
      <ChoiceRow
        label={t('appearance.margin')}
        options={MARGINS}
        value={values.margin}
        getOptionLabel={(margin) => t(`appearance.margins.${margin}`)}
        onChange={(margin) => changeValues({ margin })}
      />
      <SwitchRow
        label={t('appearance.justify')}
        description={t('appearance.justifyDescription')}
        value={values.isJustified}
        onValueChange={(isJustified) => changeValues({ isJustified })}
      />
      {scope !== undefined && <PreferenceScopeRow {...scopeControls} />}
    </>
  );
}
