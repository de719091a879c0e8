import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { CollectionReference } from '../../domain/library/collection';

export function useOpenCollection(): (reference: CollectionReference) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ source, key }) => navigation.navigate('CollectionDetails', { source, key }),
    [navigation],
  );
}
