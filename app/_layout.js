import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import AppServices from '../components/app/AppServices';
import ErrorBoundary from '../components/ErrorBoundary';
import Onboarding from '../components/onboarding/Onboarding';
import RequestWatcher from '../components/requests/RequestWatcher';
import Toast from '../components/Toast';
import { useAppFonts } from '../hooks/useScreen';
import { usePreferences } from '../stores/preferences';
import { createLogger } from '../utils/logger';
import { colors } from '../utils/theme';

const log = createLogger('start');

SplashScreen.preventAutoHideAsync();

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  contentStyle: { backgroundColor: colors.page },
};

const SETTLE_MS = 300;

function prepareAhead() {
  // The router runs a screen's modules when it first opens. Running these now takes that wait out of the first scan.
  require('./(tabs)/scan');
  require('./product/[id]/index');
  // In a browser, the service worker keeps the app so that it opens offline. A phone has none.
  navigator.serviceWorker?.register('/sw.js').catch(log.warn);
}

export default function RootLayout() {
  const areFontsReady = useAppFonts();
  return (
    <ErrorBoundary onError={SplashScreen.hide}>
      <StatusBar style="dark" />
      <AppServices>{areFontsReady && <Screens />}</AppServices>
      <Toast />
    </ErrorBoundary>
  );
}

// Onboarding stands in for the navigator instead of redirecting, so a link still lands where it pointed.
function Screens() {
  const disclaimerAck = usePreferences((preferences) => preferences.disclaimerAck);
  useEffect(() => {
    SplashScreen.hide();
    if (!__DEV__) setTimeout(prepareAhead, SETTLE_MS);
  }, []);
  if (!disclaimerAck) return <Onboarding />;
  return (
    <>
      <Stack screenOptions={SCREEN_OPTIONS} />
      <RequestWatcher />
    </>
  );
}
