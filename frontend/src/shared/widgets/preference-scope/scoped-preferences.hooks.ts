import { type PreferenceControls, usePreferences } from '../../context/preferences.hooks';
import type { PreferenceGroup } from '../../services/preferences/preference-group';

export interface ScopedPreferenceControls<Values> extends Omit<
  PreferenceControls<Values>,
  'resetValues'
> {
  setHasOverride: (hasOverride: boolean) => void;
}

/** Changes go to the override that `scope` names while it exists, and otherwise to the app default. */
export function useScopedPreferences<Values>(
  group: PreferenceGroup<Values>,
  scope?: string,
): ScopedPreferenceControls<Values> {
  const defaults = usePreferences(group);
  const { values, hasOverride, changeValues, resetValues } = usePreferences(group, scope);
  return {
    values,
    hasOverride,
    changeValues: hasOverride ? changeValues : defaults.changeValues,
    setHasOverride: (shouldOverride) => (shouldOverride ? changeValues(values) : resetValues()),
  };
}
