import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
} from '../../shared/components/status-view/status-view.component';
import { useIsFocused } from '@react-navigation/native';
import { useGetSourceQuery } from '../../shared/services/sources/sources.api';
import { SourceBrowser } from './components/source-browser.component';
import type { SourceBrowserParameters } from './source-browser.types';

export function SourceBrowserScreen({
  route,
}: StaticScreenProps<SourceBrowserParameters>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: source, isError, refetch } = useGetSourceQuery({ sourceId: route.params.sourceId });

  // The editor, opened from a failure, can remove the source.
  useEffect(() => {
    if (source === null && isFocused) navigation.navigate('Sources', undefined, { pop: true });
  }, [isFocused, navigation, source]);

  if (source) return <SourceBrowser source={source} parameters={route.params} />;
  return (
    <ScreenLayout title="" onBack={navigation.goBack}>
      {isError ? <LoadErrorView onRetry={refetch} /> : <LoadingView />}
    </ScreenLayout>
  );
}
