import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { ToastHost } from './src/components/popups/ToastHost';
import { BackupProvider } from './src/context/BackupContext';
import { PlatformContext } from './src/context/PlatformContext';
import { createQueryClient } from './src/context/queryClient';
import { ServicesProvider } from './src/context/ServicesContext';
import { TodayProvider } from './src/context/TodayContext';
import { WeightUnitProvider } from './src/context/WeightUnitContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { AppPlatform } from './src/platform/appPlatform';

interface AppProps {
  platform: AppPlatform;
}

export default function App({ platform }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        <PlatformContext value={platform}>
          <QueryClientProvider client={queryClient}>
            <ServicesProvider>
              <BackupProvider>
                <ErrorBoundary>
                  <TodayProvider>
                    <WeightUnitProvider>
                      <RootNavigator />
                    </WeightUnitProvider>
                  </TodayProvider>
                </ErrorBoundary>
              </BackupProvider>
            </ServicesProvider>
          </QueryClientProvider>
        </PlatformContext>
        <ToastHost />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
