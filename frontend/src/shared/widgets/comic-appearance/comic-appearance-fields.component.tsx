import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/app-text/app-text.component';
import { Button } from '../../components/button/button.component';
import { OptionChips } from '../../components/chip/option-chips.component';
import { ListRow } from '../../components/list-row/list-row.component';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import { SettingRow } from '../../components/setting-row/setting-row.component';
import { usePreferences } from '../../context/preferences.hooks';
import type { Item } from '../../domain/item';
import {
  COMIC_PAGE_FITS,
  COMIC_VIEW_MODES,
  comicPreferences,
  getComicScope,
  resolveComicSettings,
} from '../../services/comic/comic.preferences';

/** Edits the settings of the series of `item`, or the app defaults without an item. */
export function ComicAppearanceFields({ item }: { item?: Item }): ReactElement {
  const { t } = useTranslation('comic');
  const { values, hasOverride, changeValues, resetValues } = usePreferences(
    comicPreferences,
    item && getComicScope(item),
  );
  const settings = resolveComicSettings(values, item?.contentInfo.isRightToLeft);
  const hasPageOptions = !item || settings.viewMode === 'page';

  return (
    <>
      <SettingRow label={t('viewMode')}>
        <OptionChips
          label={t('viewMode')}
          options={COMIC_VIEW_MODES}
          value={settings.viewMode}
          getOptionLabel={(viewMode) => t(`viewModes.${viewMode}`)}
          onChange={(viewMode) => changeValues({ viewMode })}
        />
        <AppText variant="detail" color="textSecondary">
          {t(`viewModeDescriptions.${settings.viewMode}`)}
        </AppText>
      </SettingRow>
      {hasPageOptions && (
        <SettingRow label={t('pageFit')}>
          <OptionChips
            label={t('pageFit')}
            options={COMIC_PAGE_FITS}
            value={settings.pageFit}
            getOptionLabel={(pageFit) => t(`pageFits.${pageFit}`)}
            onChange={(pageFit) => changeValues({ pageFit })}
          />
        </SettingRow>
      )}
      <SwitchRow
        label={t('rightToLeft')}
        description={t(item ? 'rightToLeftDescription' : 'rightToLeftDefaultDescription')}
        value={settings.isRightToLeft}
        onValueChange={(value) =>
          changeValues(item ? { isRightToLeft: value } : { defaultsToRightToLeft: value })
        }
      />
      {hasPageOptions && (
        <SwitchRow
          label={t('spreads')}
          value={settings.showsSpreads}
          onValueChange={(showsSpreads) => changeValues({ showsSpreads })}
        />
      )}
      {item && hasOverride && (
        <ListRow
          label={t(item.seriesKey === null ? 'savedForItem' : 'savedForSeries')}
          trailing={<Button variant="text" label={t('resetSettings')} onPress={resetValues} />}
        />
      )}
    </>
  );
}
