import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function SettingsScreen(): ReactElement {
  return <ScreenLayout title="Settings">{null}</ScreenLayout>;
}
