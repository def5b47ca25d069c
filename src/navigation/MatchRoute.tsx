import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useLeaveMatch } from '../components/useLeaveMatch';
import { EmptyState, Header, Screen } from '../design-system';
import { phaseOf } from '../engine/match/reading';
import { keepAwake } from '../platform/keepAwake';
import type { RootScreenProps } from '../routes';
import { LiveMatch } from '../screens/LiveMatch';
import { useMatch } from '../store/matchHooks';
import { updateSettings } from '../store/settings';
import { screens } from './screens';

const VIEWS = {
  playing: LiveMatch,
  interval: screens.Interval,
  finished: screens.MatchSummary,
};

function MissingMatch() {
  return (
    <Screen header={<Header title="Match" onBack={useLeaveMatch()} />}>
      <EmptyState
        title="This match cannot be opened"
        message="It has been deleted, or its data could not be read. A backup can restore it."
      />
    </Screen>
  );
}

/** One route follows a match through play, the interval and the summary, and back on Undo. */
export function MatchRoute({ route }: RootScreenProps<'Match'>) {
  const { matchId } = route.params;
  const record = useMatch(matchId);
  const isLive = record?.match.status === 'live';

  useEffect(() => {
    if (isLive) {
      updateSettings({ openMatchId: matchId });
      return () => updateSettings({ openMatchId: undefined });
    }
  }, [isLive, matchId]);
  useFocusEffect(
    useCallback(() => (isLive ? keepAwake() : undefined), [isLive]),
  );

  if (record === undefined) {
    return null;
  }
  const phase = record ? phaseOf(record) : 'setup';
  if (!record || phase === 'setup') {
    return <MissingMatch />;
  }
  const View = VIEWS[phase];
  return <View key={matchId} record={record} />;
}
