import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function SourcesScreen(): ReactElement {
  return <ScreenLayout title="Sources">{null}</ScreenLayout>;
}
