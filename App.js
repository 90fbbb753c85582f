import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './src/components/ErrorBoundary';
import ToastHost from './src/components/ToastHost';
import { ServicesContext } from './src/contexts/ServicesContext';
import { SettingsProvider } from './src/contexts/SettingsContext';
import { StoresProvider } from './src/contexts/StoresContext';
import { ToastProvider } from './src/contexts/ToastContext';
import { useAppFonts } from './src/hooks/useAppFonts';
import { useColors } from './src/hooks/useColors';
import RootNavigator from './src/navigation/RootNavigator';

SplashScreen.preventAutoHideAsync();

function ThemedRoot() {
  const colors = useColors();
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colors.background }}
      onLayout={() => SplashScreen.hide()}
    >
      <StatusBar style={colors.isDark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <BottomSheetModalProvider>
          <RootNavigator />
        </BottomSheetModalProvider>
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}

export default function FretwrenApp({ services }) {
  const areFontsReady = useAppFonts();
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ToastProvider>
          <StoresProvider>
            <SettingsProvider>{areFontsReady && <ThemedRoot />}</SettingsProvider>
          </StoresProvider>
        </ToastProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
