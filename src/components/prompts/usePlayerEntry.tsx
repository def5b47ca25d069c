import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';
import type { EventType } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import type { Moment } from '../../domain/time';
import {
  recordAssist,
  recordEvent,
} from '../../engine/match/commands/recording';
import type { Happening } from '../../engine/match/events';
import { momentAt, phaseOf } from '../../engine/match/queries/reading';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { wordsFor } from '../../i18n/phrases';
import { formatClock } from '../../presenters/figures';
import { deviceTime, matchRecord, runOnMatch } from '../../store/matches';
import { useSettings } from '../../store/settings';
import { OpponentPrompt } from './OpponentPrompt';
import { PlayerPrompt, type PlayerQuestion } from './PlayerPrompt';

const questionTitle = wordsFor({
  goal: msg`Who scored?`,
  foul: msg`Who fouled?`,
  save: msg`Who saved?`,
  yellow: msg`Yellow card for`,
  red: msg`Red card for`,
});

export type PlayerEventType = Parameters<typeof questionTitle>[0];

type OurStep = { type: PlayerEventType; at: Moment } | { scorerId: string };
type Step = OurStep | { theirCard: EventType; at: Moment };

/** An event's time is taken at the first tap. */
export function momentNow(matchId: string) {
  const now = deviceTime();
  const record = matchRecord(matchId);
  return record ? momentAt(record, now) : undefined;
}

/** "at 07:42", as the scoreboard showed it. */
export const clockNote = ({ match }: MatchRecord, at: Moment) =>
  t`at ${formatClock(at, match, useSettings.getState().clockDirection)}`;

/** Events that need a player: `ask` prompts for one, `enter` already has one. Render `prompt`. */
export function usePlayerEntry(record: MatchRecord) {
  const matchId = record.match.id;
  const [step, setStep] = useState<Step>();
  const close = () => setStep(undefined);

  function ask(type: PlayerEventType) {
    const at = momentNow(matchId);
    setStep(open => open ?? (at && { type, at }));
  }

  function enter(happening: Happening, at?: Moment) {
    const countsAsFoul = useSettings.getState().cardsAsFouls;
    const outcome = runOnMatch(
      matchId,
      recordEvent({ ...happening, countsAsFoul }, at),
    );
    const scorerId = happening.type === 'goal' && happening.playerId;
    if (outcome.ok) {
      setStep(scorerId ? { scorerId } : undefined);
    }
    return acceptedOrTold(outcome);
  }

  const noteOf = (at: Moment) =>
    phaseOf(record) === 'playing' ? clockNote(record, at) : t`at the interval`;

  function questionFor(current: OurStep): PlayerQuestion {
    if ('scorerId' in current) {
      return {
        title: t`Who assisted?`,
        takenId: current.scorerId,
        others: [{ label: t`No assist`, onPress: close }],
        onPick: (personId: string) =>
          acceptedOrTold(runOnMatch(matchId, recordAssist(personId))) &&
          close(),
      };
    }
    const { type, at } = current;
    const unknown = { label: t`Unknown`, onPress: () => enter({ type }, at) };
    const ownGoal = {
      label: t`Own goal`,
      onPress: () => enter({ type, ownGoal: true }, at),
    };
    const toOpponent = (theirCard: EventType) => [
      { label: t`Opponent`, onPress: () => enter({ type: theirCard }, at) },
      { label: t`Opp. number…`, onPress: () => setStep({ theirCard, at }) },
    ];
    return {
      title: questionTitle(type),
      note: noteOf(at),
      keeperFirst: type === 'save',
      others: {
        goal: [ownGoal, unknown],
        foul: [unknown],
        save: [],
        yellow: toOpponent('oppYellow'),
        red: toOpponent('oppRed'),
      }[type],
      onPick: (playerId: string) => enter({ type, playerId }, at),
    };
  }

  const prompt =
    step &&
    ('theirCard' in step ? (
      <OpponentPrompt
        record={record}
        note={noteOf(step.at)}
        onPick={who => enter({ type: step.theirCard, ...who }, step.at)}
        onClose={close}
      />
    ) : (
      <PlayerPrompt
        record={record}
        question={questionFor(step)}
        onClose={close}
      />
    ));
  return { ask, enter, prompt };
}
