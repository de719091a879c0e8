import type { RootState } from '../../store/root-reducer';
import { generalPreferences } from '../preferences/general.preferences';

export function selectIsOrganizingEnabled(state: RootState): boolean {
  return generalPreferences.selectValues(state).isOrganizingEnabled;
}
