import { useCallback } from 'react';
import type { PreferenceGroup } from '../services/preferences/preference-group';
import { useAppDispatch, useAppSelector } from './store.hooks';

export interface PreferenceControls<Values> {
  values: Values;
  hasOverride: boolean;
  changeValues: (changes: Partial<Values>) => void;
  resetValues: () => void;
}

/** Reads and changes the override that `scope` names, or the app default without a scope. */
export function usePreferences<Values>(
  group: PreferenceGroup<Values>,
  scope?: string,
): PreferenceControls<Values> {
  const dispatch = useAppDispatch();
  return {
    values: useAppSelector((state) => group.selectValues(state, scope)),
    hasOverride: useAppSelector((state) => group.selectHasOverride(state, scope)),
    changeValues: useCallback(
      (changes) => void dispatch(group.createChangeAction(changes, scope)),
      [dispatch, group, scope],
    ),
    resetValues: useCallback(
      () => void dispatch(group.createResetAction(scope)),
      [dispatch, group, scope],
    ),
  };
}
