import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function NotesScreen({
  route,
}: StaticScreenProps<{ itemId: string } | undefined>): ReactElement {
  return <ScreenLayout title="Notes">{JSON.stringify(route.params) && null}</ScreenLayout>;
}
