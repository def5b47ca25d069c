import { t } from '@lingui/core/macro';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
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
  type Deeds,
} from '../../design-system';
import type { MatchRecord, Slot } from '../../domain/match';
import { SECOND } from '../../domain/time';
import { shortHandedLeftMs } from '../../engine/match/queries/advice';
import type { Person } from '../../engine/match/queries/people';
import type { Phase } from '../../engine/match/queries/reading';
import { spokenList } from '../../i18n/phrases';
import { formatRemaining } from '../../presenters/figures';
import { slotName } from '../../presenters/names';
import { spokenPerson } from '../../presenters/people';
import { useMatchValue } from '../../store/matchHooks';
import { StintTime, useMinutesPlayed } from '../PlayerTimes';
import { DragArea } from './DragArea';
import { noteInWords, type SetupNote, type SetupNotes } from './setupNotes';
import { usePlace } from './usePlace';
import { useSeating } from './useSeating';

type SlotProps = SetupNote &
  Deeds & {
    matchId: string;
    phase: Phase;
    slot: Slot;
    height: number;
    person?: Person;
    card?: CardColour;
  };

/** Whole seconds until a sent-off player's slot may be filled; undefined for any other slot. */
const useSecondsShort = (matchId: string, slot: Slot) =>
  useMatchValue(matchId, (record, now) => {
    const leftMs = shortHandedLeftMs(record, slot, now);
    return leftMs && Math.ceil(leftMs / SECOND);
  });

const shortHandedAdvice = (seconds: number) =>
  seconds > 0
    ? t`${formatRemaining(seconds * SECOND)} short`
    : t`A player may come on`;

function Vacancy({
  text,
  secondsShort,
}: {
  text: string;
  secondsShort?: number;
}) {
  return (
    <EmptyToken>
      {secondsShort ? <CardMark card="red" /> : null}
      <Text
        variant="eyebrow"
        color={secondsShort === 0 ? 'signal' : 'white'}
        align="center"
        allowFontScaling={false}
        numberOfLines={2}
      >
        {text}
      </Text>
    </EmptyToken>
  );
}

const CourtSlot = memo(
  ({
    matchId,
    phase,
    slot,
    height,
    person,
    card,
    goals,
    fouls,
    ...note
  }: SlotProps) => {
    const styles = useStyles();
    const place = slotName(slot);
    const { touch, isSelected, isDragged } = usePlace({
      key: slot,
      place: { slot },
      person,
      caption: person ? t`for ${person.shortName}` : place,
    });
    const minutes = useMinutesPlayed({ matchId, personId: person?.id });
    const secondsShort = useSecondsShort(matchId, slot);
    const advice =
      secondsShort !== undefined && shortHandedAdvice(secondsShort);
    const played = phase === 'setup' ? noteInWords(note) : t`${minutes} min`;
    const isPlaying = phase === 'playing';
    const state = isSelected && t`selected`;
    return (
      <Touchable
        {...touch}
        label={
          person
            ? spokenPerson(person, card, place, played, state)
            : spokenList(place, t`empty`, advice, state)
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
            goals={goals}
            fouls={fouls}
            greyed={Boolean(note.reasonOut)}
            lead={
              isPlaying && <StintTime matchId={matchId} personId={person.id} />
            }
          >
            {isPlaying ? ` · ${played}` : played || place}
          </PlayerToken>
        ) : (
          <Vacancy text={advice || place} secondsShort={secondsShort} />
        )}
      </Touchable>
    );
  },
);

const Slots = ({ children }: { children: ReactNode }) => (
  <DragArea name="court" style={StyleSheet.absoluteFill}>
    {children}
  </DragArea>
);

type Props = {
  record: MatchRecord;
  notes?: SetupNotes;
  style?: StyleProp<ViewStyle>;
};

export function BoardCourt({ record, notes, style }: Props) {
  const { matchId, phase, court } = useSeating(record);
  return (
    <Court
      style={style}
      Slots={Slots}
      renderSlot={(slot, height) => (
        <CourtSlot
          {...court[slot]}
          {...notes?.get(court[slot]?.person?.id ?? '')}
          matchId={matchId}
          phase={phase}
          slot={slot}
          height={height}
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
