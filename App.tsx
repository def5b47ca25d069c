import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from './src/design-system';
import { warnOfStorageProblems } from './src/flows/storageWarnings';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary, NewerStore, Stalled } from './src/screens/Recovery';
import { deviceRepository } from './src/storage/deviceRepository';
import type { Repository } from './src/storage/repository';
import { useSettings } from './src/store/settings';
import { useStartup } from './src/store/startup';

type Props = { repository?: Repository };

export default function App({ repository = deviceRepository }: Props) {
  useEffect(warnOfStorageProblems, []);
  const { stage, load } = useStartup(repository);
  const theme = useSettings(settings => settings.theme);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider choice={theme}>
          {stage === 'newerStore' && <NewerStore />}
          {stage === 'stalled' && <Stalled onLoad={load} />}
          {stage === 'ready' && (
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          )}
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
