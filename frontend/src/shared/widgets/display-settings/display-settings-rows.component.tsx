import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import { usePreferences } from '../../context/preferences.hooks';
import { displayPreferences } from '../../services/preferences/general.preferences';

export function DisplaySettingsRows(): ReactElement {
  const { t } = useTranslation('reader');
  const { values, changeValues } = usePreferences(displayPreferences);
  return (
    <>
      <SwitchRow
        label={t('appearance.keepAwake')}
        value={values.keepsScreenAwake}
        onValueChange={(keepsScreenAwake) => changeValues({ keepsScreenAwake })}
      />
      <SwitchRow
        label={t('appearance.fullScreen')}
        description={t('appearance.fullScreenDescription')}
        value={values.isFullScreen}
        onValueChange={(isFullScreen) => changeValues({ isFullScreen })}
      />
    </>
  );
}
