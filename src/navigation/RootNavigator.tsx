import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { TransferProgress } from '../components/transfer/TransferProgress';
import { UnsavedMark } from '../components/UnsavedMark';
import { deferred, OverlayHost, useTheme } from '../design-system';
import type { RootParams } from '../routes';
import { matchRecord } from '../store/matches';
import { useSettings } from '../store/settings';
import { MatchRoute } from './MatchRoute';
import { screens } from './screens';
import { useWarmUp } from './useWarmUp';

const Root = createNativeStackNavigator<RootParams>();
const Tabs = deferred(async () => (await import('./Tabs')).Tabs);

// From iOS 26 a swipe back can start anywhere, and would beat a drag.
const NO_SWIPE_BACK = { gestureEnabled: false };

/** The app reopens into a live match that it was closed in, with no other screen under it. */
function resumedState() {
  const { openMatchId: matchId = '' } = useSettings.getState();
  return matchRecord(matchId)?.match.status === 'live'
    ? { routes: [{ name: 'Match', params: { matchId } }] }
    : undefined;
}

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  const [initialState] = useState(resumedState);
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [isDark, colors]);
  useWarmUp();

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Root.Navigator screenOptions={{ headerShown: false, animation }}>
          <Root.Screen name="Tabs" component={Tabs} />
          <Root.Screen name="TeamEditor" component={screens.TeamEditor} />
          <Root.Screen name="PlayerEditor" component={screens.PlayerEditor} />
          <Root.Screen
            name="MatchSetup"
            component={screens.MatchSetup}
            options={NO_SWIPE_BACK}
          />
          <Root.Screen
            name="Match"
            component={MatchRoute}
            options={NO_SWIPE_BACK}
          />
        </Root.Navigator>
        <UnsavedMark />
        <TransferProgress />
      </OverlayHost>
    </NavigationContainer>
  );
}
