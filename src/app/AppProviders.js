import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { outline } from '../course/outline';
import { ProgressStoreContext } from '../hooks/useProgress';
import { ReportSenderContext } from '../hooks/useReportSender';
import { createProgressStore } from '../progress/createProgressStore';
import { createReportSender } from '../reports/createReportSender';
import { ServicesContext } from '../services/ServicesContext';
import { FONT_SOURCES } from '../theme/typography';
import PreferencesProvider from './PreferencesProvider';
import { startBackgroundTasks } from './startBackgroundTasks';
import ToastProvider from './ToastProvider';

SplashScreen.preventAutoHideAsync();

const AppProviders = ({ services, children }) => {
  const [store] = useState(() => createProgressStore({ ...services, outline }));
  const [reportSender] = useState(() => createReportSender(store, services));
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Ionicons.font });
  const isLoaded = useStore(store, (state) => state.isLoaded);
  // A browser lays text out again when its font arrives; iOS and Android do not.
  const canDrawText = areFontsLoaded || Boolean(fontError) || Platform.OS === 'web';
  const isReady = isLoaded && canDrawText;

  useEffect(() => startBackgroundTasks(store, services), [services, store]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* The top bar is dark in both palettes. */}
      <StatusBar style="light" />
      <ServicesContext value={services}>
        <ProgressStoreContext value={store}>
          <ReportSenderContext value={reportSender}>
            <PreferencesProvider>
              {isReady && <ToastProvider>{children}</ToastProvider>}
            </PreferencesProvider>
          </ReportSenderContext>
        </ProgressStoreContext>
      </ServicesContext>
    </SafeAreaProvider>
  );
};

export default AppProviders;
