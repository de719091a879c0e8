import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../shared/components/button/button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import {
  LoadErrorView,
  LoadingView,
  StatusView,
} from '../../shared/components/status-view/status-view.component';
import { useFocusedQueryOptions } from '../../shared/context/focused-query.hooks';
import type { CollectionReference } from '../../shared/domain/library/collection';
import { useGetCollectionDetailsQuery } from '../../shared/services/library/collections.api';
import { CollectionContent } from './components/collection-content.component';

export function CollectionDetailsScreen({
  route,
}: StaticScreenProps<CollectionReference>): ReactElement {
  const { t } = useTranslation('collections');
  const navigation = useNavigation();
  const result = useGetCollectionDetailsQuery(route.params, useFocusedQueryOptions());
  const collection = result.data;
  if (collection) return <CollectionContent collection={collection} />;
  const status =
    collection === null ? (
      <StatusView icon={Layers} title={t('goneTitle')} message={t('goneMessage')}>
        <Button label={t('goBack')} onPress={() => navigation.goBack()} />
      </StatusView>
    ) : (
      <LoadingView />
    );
  return (
    <ScreenLayout isFullWidth title="" onBack={navigation.goBack}>
      {result.isError ? <LoadErrorView onRetry={result.refetch} /> : status}
    </ScreenLayout>
  );
}
