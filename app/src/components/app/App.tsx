import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useInterfaceLanguageSync } from '@/i18n/useInterfaceLanguageSync';
import { SignedInNavigator } from '@/navigation/SignedInNavigator';
import { SignedOutNavigator } from '@/navigation/SignedOutNavigator';
import { markInteraction } from '@/services/activityTimer';
import type { AppServices } from '@/services/appServices';
import { restorePlaybackMode } from '@/services/audio/audioModes';
import { observeDeviceState } from '@/services/connectivity';
import { restoreSession, suspendSession, useSessionStore } from '@/services/session';
import { persistDeviceStores } from '@/storage/deviceStores';
import { FONT_SOURCES } from '@/theme/fonts';

import { AccountProvider } from './AccountProvider';
import { AppToastHost } from './AppToastHost';
import { ErrorBoundary } from './ErrorBoundary';
import { ThemeProvider } from './ThemeProvider';

void SplashScreen.preventAutoHideAsync();

/** Starts the services that outlive every screen. Resolves to a function that stops them. */
async function startApp(services: AppServices): Promise<() => void> {
  const stopObserving = observeDeviceState();
  const stopPersisting = await persistDeviceStores();
  await restoreSession(services);
  restorePlaybackMode();
  return () => {
    suspendSession();
    stopPersisting();
    stopObserving();
  };
}

function observeTouch(): boolean {
  markInteraction();
  return false;
}

export function App({ services }: { services: AppServices }): ReactElement | null {
  const session = useSessionStore();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isReady = session.status !== 'loading' && (areFontsLoaded || fontError !== null);
  useInterfaceLanguageSync();

  useEffect(() => {
    const startup = startApp(services);
    return () => void startup.then((stopApp) => stopApp());
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
            <ErrorBoundary>
              {(hasRecovered) =>
                session.status === 'signedIn' ? (
                  <AccountProvider key={session.account.id} account={session.account}>
                    <SignedInNavigator ignoresInitialUrl={hasRecovered} />
                  </AccountProvider>
                ) : (
                  <SignedOutNavigator services={services} hasSessionExpired={session.hasExpired} />
                )
              }
            </ErrorBoundary>
            <AppToastHost />
          </View>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
