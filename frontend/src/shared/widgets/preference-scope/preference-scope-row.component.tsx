import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/list-row/switch-row.component';
import type { ScopedPreferenceControls } from './scoped-preferences.hooks';

export function PreferenceScopeRow({
  hasOverride,
  setHasOverride,
}: Pick<ScopedPreferenceControls<unknown>, 'hasOverride' | 'setHasOverride'>): ReactElement {
  const { t } = useTranslation('reader');
  return (
    <SwitchRow
      label={t('appearance.onlyThisItem')}
      description={t(hasOverride ? 'appearance.onlyThisItemOn' : 'appearance.onlyThisItemOff')}
      value={hasOverride}
      onValueChange={setHasOverride}
    />
  );
}
