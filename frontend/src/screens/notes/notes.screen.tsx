import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function NotesScreen(): ReactElement {
  return <ScreenLayout title="Notes">{null}</ScreenLayout>;
}
