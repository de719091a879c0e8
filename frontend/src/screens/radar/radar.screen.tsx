import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function RadarScreen(): ReactElement {
  return <ScreenLayout title="Radar">{null}</ScreenLayout>;
}
