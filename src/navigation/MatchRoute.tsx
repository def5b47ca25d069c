import { t } from '@lingui/core/macro';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { EmptyState, Header, Screen } from '../design-system';
import { phaseOf } from '../engine/match/queries/reading';
import { useLeaveMatch } from '../flows/useLeaveMatch';
import { keepAwake } from '../platform/keepAwake';
import type { RootScreenProps } from '../routes';
import { Interval } from '../screens/Interval';
import { LiveMatch } from '../screens/LiveMatch';
import { MatchSummary } from '../screens/MatchSummary';
import { Shootout } from '../screens/Shootout';
import { useMatch } from '../store/matchHooks';
import { useReopenInto } from './useReopenInto';

function MissingMatch() {
  return (
    <Screen header={<Header title={t`Match`} onBack={useLeaveMatch()} />}>
      <EmptyState
        title={t`This match cannot be opened`}
        message={t`It has been deleted, or its data could not be read. A backup can restore it.`}
      />
    </Screen>
  );
}

/** One route follows a match through play, the interval, a shoot-out and the summary, and back on Undo. */
export function MatchRoute({ route }: RootScreenProps<'Match'>) {
  const { matchId } = route.params;
  const record = useMatch(matchId);
  const isLive = record?.match.status === 'live';

  useReopenInto(isLive ? matchId : undefined);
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
  switch (phase) {
    case 'playing':
      return <LiveMatch key={matchId} record={record} />;
    case 'interval':
      return <Interval key={matchId} record={record} />;
    case 'shootout':
      return <Shootout key={matchId} record={record} />;
    case 'finished':
      return <MatchSummary key={matchId} record={record} />;
  }
}
