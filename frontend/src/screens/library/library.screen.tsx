import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function LibraryScreen(): ReactElement {
  return <ScreenLayout title="Library">{null}</ScreenLayout>;
}
