import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CorrectionHost } from '../components/corrections/CorrectionHost';
import { MergeTeams } from '../components/MergeTeams';
import { ProgressDialog } from '../components/ProgressDialog';
import { UnsavedMark } from '../components/UnsavedMark';
import { OverlayHost, showToastsOn, useTheme } from '../design-system';
import { useLanguage } from '../i18n/language';
import type { RootParams } from '../routes';
import { AddList } from '../screens/AddList';
import { EnterResult } from '../screens/EnterResult';
import { MatchSetup } from '../screens/MatchSetup';
import { PlayerEditor } from '../screens/PlayerEditor';
import { TeamEditor } from '../screens/TeamEditor';
import { matchRecord } from '../store/matches';
import { useSettings } from '../store/settings';
import { MatchRoute } from './MatchRoute';
import { Tabs } from './Tabs';

const Root = createNativeStackNavigator<RootParams>();

// From iOS 26 a swipe back can start anywhere, and would beat a drag.
const NO_SWIPE_BACK = { gestureEnabled: false };

/** The app reopens into a live match that it was closed in, with no other screen under it. */
function resumedState() {
  const { openMatchId: matchId = '' } = useSettings.getState();
  return matchRecord(matchId)?.match.status === 'live'
    ? { routes: [{ name: 'Match', params: { matchId } }] }
    : undefined;
}

/** A navigator's params name the screen that it was once sent to, and would send it there again. */
const withoutOldDirections = (state?: InitialState): InitialState | undefined =>
  state && {
    ...state,
    routes: state.routes.map(route =>
      route.state
        ? {
            ...route,
            params: undefined,
            state: withoutOldDirections(route.state),
          }
        : route,
    ),
  };

export function RootNavigator() {
  const { isDark, colors } = useTheme();
  // A change of language mounts every screen again, from the place that was reached.
  const language = useLanguage();
  const place = useRef<InitialState>(resumedState());
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [isDark, colors]);
  const container = useNavigationContainerRef();
  const bringToasts = () => showToastsOn(container.getCurrentRoute()?.key);

  return (
    <NavigationContainer
      key={language}
      ref={container}
      onReady={bringToasts}
      onStateChange={state => {
        place.current = state;
        bringToasts();
      }}
      theme={theme}
      initialState={withoutOldDirections(place.current)}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Root.Navigator screenOptions={{ headerShown: false, animation }}>
          <Root.Screen name="Tabs" getComponent={() => Tabs} />
          <Root.Screen name="TeamEditor" getComponent={() => TeamEditor} />
          <Root.Screen name="PlayerEditor" getComponent={() => PlayerEditor} />
          <Root.Screen name="AddList" getComponent={() => AddList} />
          <Root.Screen
            name="MatchSetup"
            getComponent={() => MatchSetup}
            options={NO_SWIPE_BACK}
          />
          <Root.Screen name="EnterResult" getComponent={() => EnterResult} />
          <Root.Screen
            name="Match"
            component={MatchRoute}
            options={NO_SWIPE_BACK}
          />
        </Root.Navigator>
        <CorrectionHost />
        <MergeTeams />
        <UnsavedMark />
        <ProgressDialog />
      </OverlayHost>
    </NavigationContainer>
  );
}
