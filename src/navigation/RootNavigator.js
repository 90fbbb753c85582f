import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { TEXT_VARIANTS } from '../constants/typography';
import { useColors } from '../hooks/useColors';
import MetronomeDock from './MetronomeDock';
import { ROUTES } from './routes';

const RootStack = createNativeStackNavigator();

function createNavigationTheme(colors) {
  const { isDark, accent, background, surface, text, border, error } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, background, card: surface, text, border, notification: error },
  };
}

export default function RootNavigator() {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef();
  const theme = useMemo(() => createNavigationTheme(colors), [colors]);
  const screenOptions = {
    headerTitleAlign: 'center',
    // The font family sets the weight. Any other `fontWeight` makes Android use the system font.
    headerTitleStyle: { ...TEXT_VARIANTS.header, fontWeight: 'normal', color: colors.text },
    headerTintColor: colors.accent,
    headerBackButtonDisplayMode: 'minimal',
    // Since iOS 26 a swipe anywhere goes back by default, which conflicts with the carousel, wheel and dial.
    fullScreenGestureEnabled: false,
  };
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <MetronomeDock navigationRef={navigationRef}>
        <RootStack.Navigator initialRouteName="Home" screenOptions={screenOptions}>
          {ROUTES.map((route) => (
            <RootStack.Screen key={route.name} {...route} />
          ))}
        </RootStack.Navigator>
      </MetronomeDock>
    </NavigationContainer>
  );
}
