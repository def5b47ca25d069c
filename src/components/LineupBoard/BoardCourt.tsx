import { memo, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardMark,
  Court,
  EmptyToken,
  makeStyles,
  PlayerToken,
  radius,
  Text,
  Touchable,
  type CardColour,
} from '../../design-system';
import { SLOT_LABELS } from '../../domain/labels';
import type { MatchRecord, Slot } from '../../domain/match';
import { shortHandedLeftMs } from '../../engine/match/advice';
import type { Person } from '../../engine/match/people';
import { phaseOf, type Phase } from '../../engine/match/reading';
import { formatRemaining } from '../../engine/match/time';
import { usePeople, useTicking } from '../../store/matchHooks';
import { cardOf, spokenPerson } from '../personMarks';
import { StintTime, useMinutesPlayed } from '../PlayerTimes';
import { useShownReplay } from './boardContext';
import { usePlace } from './usePlace';

type SlotProps = {
  matchId: string;
  phase: Phase;
  slot: Slot;
  height: number;
  person?: Person;
  card?: CardColour;
};

const MAY_COME_ON = 'A player may come on';

/** What a sent-off player's slot says; undefined for any other slot. */
const useShortHanded = (matchId: string, slot: Slot) =>
  useTicking(matchId, (record, now) => {
    const leftMs = shortHandedLeftMs(record, slot, now);
    if (leftMs === undefined) {
      return undefined;
    }
    return leftMs > 0 ? `${formatRemaining(leftMs)} short` : MAY_COME_ON;
  });

function Vacancy({ slotName, advice }: { slotName: string; advice?: string }) {
  const isOver = advice === MAY_COME_ON;
  return (
    <EmptyToken>
      {advice && !isOver ? <CardMark card="red" /> : null}
      <Text
        variant="eyebrow"
        color={isOver ? 'signal' : 'white'}
        align="center"
        allowFontScaling={false}
        numberOfLines={2}
      >
        {advice ?? slotName}
      </Text>
    </EmptyToken>
  );
}

const CourtSlot = memo(
  ({ matchId, phase, slot, height, person, card }: SlotProps) => {
    const styles = useStyles();
    const slotName = SLOT_LABELS[slot];
    const { surface, touch, isSelected, isDragged } = usePlace({
      key: slot,
      place: { slot },
      person,
      caption: person ? `for ${person.shortName}` : slotName,
    });
    const minutes = useMinutesPlayed({ matchId, personId: person?.id });
    const advice = useShortHanded(matchId, slot);
    const played = phase !== 'setup' && `${minutes} min`;
    const isPlaying = phase === 'playing';
    const state = isSelected && 'selected';
    return (
      <Touchable
        {...touch}
        label={
          person
            ? spokenPerson(person, card, slotName, played, state)
            : [slotName, 'empty', advice, state].filter(Boolean).join(', ')
        }
        testID={person && `player-${person.number ?? person.id}`}
        style={[styles.slot, isDragged && styles.faded]}
      >
        {isSelected && <View style={styles.ring} />}
        {person ? (
          <PlayerToken
            shirt={person}
            height={height}
            inGoal={slot === 'GK'}
            card={card}
            lead={
              isPlaying && <StintTime matchId={matchId} personId={person.id} />
            }
          >
            {isPlaying ? ` · ${played}` : played || slotName}
          </PlayerToken>
        ) : (
          <Vacancy slotName={slotName} advice={advice} />
        )}
        {surface}
      </Touchable>
    );
  },
);

type Props = Omit<ComponentProps<typeof Court>, 'renderSlot'> & {
  record: MatchRecord;
};

export function BoardCourt({ record, ...court }: Props) {
  const people = usePeople(record);
  const played = useShownReplay(record);
  return (
    <Court
      {...court}
      renderSlot={(slot, height) => (
        <CourtSlot
          matchId={record.match.id}
          phase={phaseOf(record)}
          slot={slot}
          height={height}
          person={people.get(played.lineup[slot] ?? '')}
          card={cardOf(played, played.lineup[slot])}
        />
      )}
    />
  );
}

const useStyles = makeStyles(colors => ({
  slot: StyleSheet.absoluteFill,
  faded: { opacity: 0.35 },
  ring: {
    position: 'absolute',
    top: -5,
    left: -5,
    right: -7,
    bottom: -7,
    borderRadius: radius.control + 5,
    backgroundColor: colors.signal,
  },
}));
