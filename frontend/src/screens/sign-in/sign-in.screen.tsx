import type { ReactElement } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';

export function SignInScreen(): ReactElement {
  return <ScreenLayout title="SignIn">{null}</ScreenLayout>;
}
