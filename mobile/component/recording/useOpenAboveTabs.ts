import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Routes } from '@/app/routes';
import { useAppNavigation } from '@/app/useAppNavigation';

type Open = <Name extends 'Details' | 'Print'>(name: Name, params: Routes[Name]) => void;

/** Opens a screen with only the tabs behind it, so that Back never returns to a finished step. */
export function useOpenAboveTabs(): Open {
  const navigation = useAppNavigation();
  return useCallback(
    (name, params) => {
      const tabs = navigation.getState().routes.find((route) => route.name === 'Tabs');
      const routes = [tabs ?? { name: 'Tabs' }, { name, params }];
      navigation.dispatch(
        CommonActions.reset({ index: 1, routes } as Parameters<typeof CommonActions.reset>[0]),
      );
    },
    [navigation],
  );
}
