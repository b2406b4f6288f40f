import {useNavigation} from '@react-navigation/native';
import type {RefetchOptions} from '@tanstack/react-query';
import {useEffect} from 'react';

/** Refetches when the patient returns to this screen, which stays mounted meanwhile. */
export function useRefetchOnFocus(
  refetch: (options: RefetchOptions) => unknown,
): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('focus', () => refetch({cancelRefetch: false})),
    [navigation, refetch],
  );
}
