import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Closes the screen after the render in which `isFinished` becomes true. By then its discard guard
 * is off. Unlike a callback, this cannot close another screen after the user has left.
 */
export function useCloseWhenFinished(isFinished: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
}
