import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AccountsContext } from '../features/accounts';
import { RecoveryBoundary } from '../features/settings';
import { NavigatorContext } from '../navigation/navigator';
import { useBackButton } from '../navigation/use-back-button';
import { AppSettingsContext } from '../storage/app-settings';
import { PlatformContext } from '../ui/platform-context';
import { ThemeContext } from '../ui/theme';
import { darkTheme, lightTheme } from '../ui/tokens';
import { ViewportProvider } from '../ui/viewport';
import type { AppServices } from './app-services';
import { RootNavigation } from './RootNavigation';

export function AppRoot({ services }: { services: AppServices }) {
  const systemScheme = useColorScheme();
  const themeSetting = useStore(services.settings.theme);
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  useBackButton(services.navigator);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ViewportProvider>
            <ThemeContext value={theme}>
              <PlatformContext value={services.platform}>
                <NavigatorContext value={services.navigator}>
                  <AccountsContext value={services.accounts}>
                    <AppSettingsContext value={services.settings}>
                      <RecoveryBoundary>
                        <RootNavigation toasts={services.toasts} />
                      </RecoveryBoundary>
                    </AppSettingsContext>
                  </AccountsContext>
                </NavigatorContext>
              </PlatformContext>
            </ThemeContext>
          </ViewportProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
