import { useCallback, useState } from 'react';
import type { MatchRecord } from '../../domain/match';
import type { Happening } from '../../engine/match/events';
import { momentAt, phaseOf } from '../../engine/match/reading';
import { recordAssist, recordEvent } from '../../engine/match/recording';
import { formatClock, type Moment } from '../../engine/match/time';
import { matchRecord, runOnMatch } from '../../store/matches';
import { useSettings } from '../../store/settings';
import { explainRefusal } from '../explainRefusal';
import { PlayerPrompt, type Question } from './PlayerPrompt';

const QUESTIONS = {
  goal: 'Who scored?',
  foul: 'Who fouled?',
  save: 'Who saved?',
  yellow: 'Yellow card for',
  red: 'Red card for',
};

export type PlayerEventType = keyof typeof QUESTIONS;

type Step = { type: PlayerEventType; at: Moment } | { scorerId: string };

/** An event's time is taken at the first tap. */
export function momentNow(matchId: string) {
  const record = matchRecord(matchId);
  return record ? momentAt(record, Date.now()) : undefined;
}

/** "at 07:42", as the scoreboard showed it. */
export const clockNote = ({ match }: MatchRecord, at: Moment) =>
  `at ${formatClock(at.clockMs, match.settingsSnapshot, useSettings.getState().clockDirection)}`;

/** Events that need a player: `ask` prompts for one, `enter` already has one. Render `prompt`. */
export function usePlayerEntry(record: MatchRecord) {
  const matchId = record.match.id;
  const [step, setStep] = useState<Step>();
  const close = useCallback(() => setStep(undefined), []);

  const ask = useCallback(
    (type: PlayerEventType) => {
      const at = momentNow(matchId);
      setStep(open => open ?? (at && { type, at }));
    },
    [matchId],
  );

  const enter = useCallback(
    (happening: Happening, at?: Moment) => {
      const countsAsFoul = useSettings.getState().cardsAsFouls;
      const outcome = runOnMatch(
        matchId,
        recordEvent({ ...happening, countsAsFoul }, at),
      );
      const scorerId = happening.type === 'goal' && happening.playerId;
      if (outcome.ok) {
        setStep(scorerId ? { scorerId } : undefined);
      }
      return explainRefusal(outcome);
    },
    [matchId],
  );

  function questionFor(current: Step): Question {
    if ('scorerId' in current) {
      return {
        title: 'Who assisted?',
        takenId: current.scorerId,
        others: [{ label: 'No assist', onPress: close }],
        onPick: (personId: string) =>
          explainRefusal(runOnMatch(matchId, recordAssist(personId))) &&
          close(),
      };
    }
    const { type, at } = current;
    const unknown = { label: 'Unknown', onPress: () => enter({ type }, at) };
    const ownGoal = {
      label: 'Own goal',
      onPress: () => enter({ type, ownGoal: true }, at),
    };
    return {
      title: QUESTIONS[type],
      note:
        phaseOf(record) === 'playing'
          ? clockNote(record, at)
          : 'at the interval',
      keeperFirst: type === 'save',
      others: {
        goal: [ownGoal, unknown],
        foul: [unknown],
        save: [],
        yellow: [],
        red: [],
      }[type],
      onPick: (playerId: string) => enter({ type, playerId }, at),
    };
  }

  const prompt = (
    <PlayerPrompt
      record={record}
      question={step && questionFor(step)}
      onClose={close}
    />
  );
  return { ask, enter, prompt };
}
