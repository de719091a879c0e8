import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function ListenScreen({
  route,
}: StaticScreenProps<{ itemId: string; locator?: string }>): ReactElement {
  return <ScreenLayout title="Listen">{JSON.stringify(route.params) && null}</ScreenLayout>;
}
