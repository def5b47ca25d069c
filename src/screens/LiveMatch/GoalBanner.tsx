import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { makeStyles, space, Text, useBlockStyles } from '../../design-system';
import { isGoal } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { eventName } from '../../presenters/events';
import { nameInText } from '../../presenters/people';
import { useCast } from '../../store/matchHooks';

const SHOWN_MS = 1400;

/** Hails the goal just entered. It never takes a touch. */
export function GoalBanner({ record }: { record: MatchRecord }) {
  const styles = useStyles();
  const blocks = useBlockStyles();
  const { people, teamName, opponentName } = useCast(record);
  // A goal that an Undo uncovers has had its banner.
  const [seen, setSeen] = useState(record.events);
  const last = record.events.at(-1);
  const goal =
    last && isGoal(last) && !seen.some(({ id }) => id === last.id)
      ? last
      : undefined;
  useEffect(() => {
    const timer = setTimeout(() => setSeen(record.events), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [record.events]);

  if (!goal) {
    return null;
  }
  const isOurs = goal.type === 'goal';
  const scorer = people.get(goal.playerId ?? '');
  const team = isOurs ? teamName : opponentName;
  const ink = isOurs ? 'ink' : 'onSlab';
  return (
    <View
      aria-hidden
      testID="goal-banner"
      style={[blocks[isOurs ? 'signal' : 'slab'], styles.banner]}
    >
      <Text variant="display" color={ink}>
        {isOurs ? t`Goal!` : eventName('oppGoal')}
      </Text>
      <Text variant="nameSmall" color={ink} numberOfLines={1}>
        {scorer ? nameInText(scorer) : team}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(() => ({
  banner: {
    position: 'absolute',
    top: -space.xs,
    left: 0,
    minWidth: 104,
    maxWidth: '32%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
    transform: [{ rotate: '-6deg' }],
    pointerEvents: 'none',
  },
}));
