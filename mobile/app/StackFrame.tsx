import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerProps,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hide as hideSplash } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { colours } from '@/component/common/colours';
import type { FeatureScreens, Routes } from './routes';

const Stack = createStackNavigator<Routes>();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colours.plum, background: colours.page },
};

interface Props extends Pick<NavigationContainerProps, 'initialState' | 'onStateChange'> {
  /** The first is the one to start on. */
  screens: FeatureScreens;
}

export function StackFrame({ screens, ...container }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      {...container}
      theme={theme}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
