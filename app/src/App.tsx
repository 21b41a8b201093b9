import { METRIC_UNITS } from '@sorrel/domain';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmationProvider } from './components/overlays/ConfirmationProvider';
import { CrashFallback } from './components/states/CrashFallback';
import { i18n } from './config/i18n';
import { AppContext, type AppRuntime } from './context/AppContext';
import { FormatProvider } from './context/FormatContext';
import { SessionProvider } from './context/SessionContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import { RootNavigator } from './navigation/RootNavigator';
import { openDeviceSettings } from './storage/openStorage';
import { SessionManager } from './sync/SessionManager';
import type { AppDependencies } from './types/dependencies.type';

type Props = { dependencies: AppDependencies };

/** Renders nothing until storage is open, which leaves the launch screen visible. */
function RuntimeProvider({
  dependencies,
  children,
}: Props & { children: ReactNode }): ReactNode {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);

  useEffect(() => {
    const sessionManager = new SessionManager(dependencies);
    Promise.all([
      openDeviceSettings(dependencies),
      sessionManager.restoreSession(),
    ]).then(
      ([deviceSettings]) =>
        setRuntime({ dependencies, deviceSettings, sessionManager }),
      showBoundary,
    );
    return () => sessionManager.getState().user?.syncEngine.stop();
  }, [dependencies, showBoundary]);

  return runtime && <AppContext value={runtime}>{children}</AppContext>;
}

export function App({ dependencies }: Props): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary FallbackComponent={CrashFallback}>
              <RuntimeProvider dependencies={dependencies}>
                <ThemeProvider>
                  <SessionProvider>
                    <FormatProvider units={METRIC_UNITS}>
                      <ToastProvider>
                        <ConfirmationProvider>
                          <RootNavigator />
                        </ConfirmationProvider>
                      </ToastProvider>
                    </FormatProvider>
                  </SessionProvider>
                </ThemeProvider>
              </RuntimeProvider>
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
