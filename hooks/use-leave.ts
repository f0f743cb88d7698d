import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to Home when the screen was opened by its address. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.dispatch(StackActions.replace('Tabs'))),
    [navigation],
  );
}
