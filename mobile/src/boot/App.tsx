import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { DialogHost } from '@/components/ui/DialogHost';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { ToastHost } from '@/components/ui/ToastHost';
import { KeyboardProvider } from '@/device/keyboard';
import { queryClient } from '@/hooks/queryClient';
import { Navigation } from '@/navigation/Navigation';
import { colors } from '@/theme';
import { launch } from './launch';
import './runRecording';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<'ready' | { error: unknown }>();

  useEffect(() => {
    const launching = launch();
    launching.then(
      () => setOutcome('ready'),
      (error: unknown) => {
        setOutcome({ error });
        SplashScreen.hide();
      },
    );
    return () =>
      void launching.then(
        (stop) => stop(),
        () => undefined,
      );
  }, [attempt]);

  return (
    <SafeAreaProvider style={styles.app}>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="light" />
          <CrashBoundary>{outcome === 'ready' && <Navigation onReady={SplashScreen.hide} />}</CrashBoundary>
          {typeof outcome === 'object' && (
            <LoadFailure error={outcome.error} onRetry={() => setAttempt(attempt + 1)} />
          )}
          <ToastHost />
          <DialogHost />
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ app: { justifyContent: 'center', backgroundColor: colors.page } });
