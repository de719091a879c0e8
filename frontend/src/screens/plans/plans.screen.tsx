import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function PlansScreen(): ReactElement {
  return <ScreenLayout title="Plans">{null}</ScreenLayout>;
}
