import { deferred } from '../design-system';

/** Each screen's code loads when it is first shown, or once the app is idle. Live is always at hand. */
export const screens = {
  Interval: deferred(
    async () => (await import('../screens/Interval')).Interval,
  ),
  TeamList: deferred(
    async () => (await import('../screens/TeamList')).TeamList,
  ),
  TeamDetail: deferred(
    async () => (await import('../screens/TeamDetail')).TeamDetail,
  ),
  MatchList: deferred(
    async () => (await import('../screens/MatchList')).MatchList,
  ),
  MatchSummary: deferred(
    async () => (await import('../screens/MatchSummary')).MatchSummary,
  ),
  MatchSetup: deferred(
    async () => (await import('../screens/MatchSetup')).MatchSetup,
  ),
  Stats: deferred(async () => (await import('../screens/Stats')).Stats),
  Settings: deferred(
    async () => (await import('../screens/Settings')).Settings,
  ),
  TeamEditor: deferred(
    async () => (await import('../screens/TeamEditor')).TeamEditor,
  ),
  PlayerEditor: deferred(
    async () => (await import('../screens/PlayerEditor')).PlayerEditor,
  ),
  Info: deferred(async () => (await import('../screens/Info')).Info),
};
