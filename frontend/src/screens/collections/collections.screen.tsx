import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function CollectionsScreen(): ReactElement {
  return <ScreenLayout title="Collections">{null}</ScreenLayout>;
}
