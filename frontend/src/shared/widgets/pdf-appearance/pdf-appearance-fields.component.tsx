import { PDF_LAYOUTS } from '@endleaf/contracts/engine/pdf';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionChips } from '../../components/chip/option-chips.component';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import { PageThemeTiles } from '../../components/page-theme-tiles/page-theme-tiles.component';
import { SettingRow } from '../../components/setting-row/setting-row.component';
import { pdfPreferences } from '../../services/pdf/pdf.preferences';
import { PreferenceScopeRow } from '../preference-scope/preference-scope-row.component';
import { useScopedPreferences } from '../preference-scope/scoped-preferences.hooks';

/** Edits the app default, or the override of the item that `scope` names. */
export function PdfAppearanceFields({ scope }: { scope?: string }): ReactElement {
  const { t } = useTranslation(['pdf', 'reader']);
  const { values, changeValues, ...scopeControls } = useScopedPreferences(pdfPreferences, scope);
  return (
    <>
      <SettingRow label={t('reader:appearance.theme')}>
        <PageThemeTiles value={values.theme} onChange={(theme) => changeValues({ theme })} />
      </SettingRow>
      <SettingRow label={t('appearance.layout')}>
        <OptionChips
          label={t('appearance.layout')}
          options={PDF_LAYOUTS}
          value={values.layout}
          getOptionLabel={(layout) => t(`appearance.layouts.${layout}`)}
          onChange={(layout) => changeValues({ layout })}
        />
      </SettingRow>
      <SwitchRow
        label={t('appearance.cropMargins')}
        description={t('appearance.cropMarginsDescription')}
        value={values.cropsMargins}
        onValueChange={(cropsMargins) => changeValues({ cropsMargins })}
      />
      {scope !== undefined && <PreferenceScopeRow {...scopeControls} />}
    </>
  );
}
