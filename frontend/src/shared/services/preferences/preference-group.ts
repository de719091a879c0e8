import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import type { RootState } from '../../store/root-reducer';
import { preferencesChanged, preferencesReset, selectStoredPreferences } from './preferences.slice';

/**
 * Related settings with an app default and optional overrides. A `scope` names an override: an
 * item id or a series key. Without a scope, each member addresses the app default.
 */
export interface PreferenceGroup<Values> {
  selectValues(state: RootState, scope?: string): Values;
  selectHasOverride(state: RootState, scope?: string): boolean;
  createChangeAction(changes: Partial<Values>, scope?: string): UnknownAction;
  createResetAction(scope?: string): UnknownAction;
}

/** Give every field of `schema` a `.catch(default)`, which covers absent and invalid values. */
export function definePreferenceGroup<Values extends Record<string, unknown>>({
  name,
  schema,
}: {
  name: string;
  schema: z.ZodType<Values>;
}): PreferenceGroup<Values> {
  const getKey = (scope?: string): string => (scope === undefined ? name : `${name}/${scope}`);
  const selectOverride = (state: RootState, scope?: string): object | undefined =>
    scope === undefined ? undefined : selectStoredPreferences(state)[getKey(scope)];

  return {
    selectValues: createSelector(
      [(state: RootState) => selectStoredPreferences(state)[name], selectOverride],
      (defaults, override) => schema.parse({ ...defaults, ...override }),
    ),
    selectHasOverride: (state, scope) => selectOverride(state, scope) !== undefined,
    createChangeAction: (changes, scope) => preferencesChanged({ key: getKey(scope), changes }),
    createResetAction: (scope) => preferencesReset({ key: getKey(scope) }),
  };
}
