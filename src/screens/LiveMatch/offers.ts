import { t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import { openCorrection } from '../../components/corrections/openCorrection';
import { useFollowFlag } from '../../components/corrections/useFollowFlag';
import type { Offer } from '../../components/OfferButton';
import { useRedoOffer } from '../../components/RedoButton';
import { isCard, namesOpponent } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import {
  canMakeStartingFive,
  makeStartingFive,
} from '../../engine/match/commands/beforeKickOff';
import type { Command } from '../../engine/match/commands/command';
import { editEvents } from '../../engine/match/commands/corrections';
import { markFlying } from '../../engine/match/commands/flyingGoalkeeper';
import { opponentKey } from '../../engine/match/events';
import { markableTurn } from '../../engine/match/queries/goalkeeping';
import { foulBehind } from '../../engine/match/queries/tackles';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import type { TimelineRow } from '../../presenters/timeline';
import { runOnMatch } from '../../store/matches';

type Latest = {
  record: MatchRecord;
  row: TimelineRow;
  run: (command: Command) => void;
  followFlag: (row: TimelineRow) => void;
};

type Offering = (latest: Latest) => Offer | false | undefined;

const missedStint: Offering = ({ row, followFlag }) =>
  row.offCourtId !== undefined && {
    label: t`Add stint`,
    note: t`Not on court`,
    hint: t`Adds the stint that was missed`,
    isWarning: true,
    take: () => followFlag(row),
  };

const startingFive: Offering = ({ record, run }) =>
  canMakeStartingFive(record) && {
    label: t`Make it the starting five`,
    hint: t`Those on court start, and no substitution is logged`,
    take: () => run(makeStartingFive),
  };

const cardsFoul: Offering = ({ record, row, run }) => {
  const card = row.events.find(isCard);
  if (!card) {
    return undefined;
  }
  const take = () =>
    run(editEvents([{ ...card, countsAsFoul: !card.countsAsFoul }]));
  if (card.countsAsFoul) {
    return {
      label: t`Not a foul`,
      note: t`+1 team foul`,
      hint: t`Keeps the card and takes its foul off the count`,
      take,
    };
  }
  return (
    foulBehind(record.events, card) && {
      label: t`Count another`,
      note: t`Same foul`,
      hint: t`Counts the card as another team foul`,
      take,
    }
  );
};

const flyingGoalkeeper: Offering = ({ record, row, run }) => {
  const change = markableTurn(record, row.events)?.event;
  if (!change) {
    return undefined;
  }
  const take = () => run(markFlying(change.id, !change.flying));
  return change.flying
    ? {
        label: t`Unmark`,
        note: t`Flying keeper`,
        hint: t`Counts this as ordinary time in goal`,
        take,
      }
    : {
        label: t`Mark as flying keeper`,
        hint: t`Counts this time as played with a flying goalkeeper`,
        take,
      };
};

const opponentsNumber: Offering = ({ record, row: { events } }) =>
  events.some(
    event => isCard(event) && namesOpponent(event) && !opponentKey(event),
  ) && {
    label: t`Add number`,
    hint: t`Says which of their players it was`,
    take: () => openCorrection(record.match.id, { of: 'event', events }),
  };

/** Most pressing first. */
const OFFERINGS = [
  missedStint,
  startingFive,
  flyingGoalkeeper,
  cardsFoul,
  opponentsNumber,
];

/** What one tap would put right about the latest entry. The strip shows the first, and its sheet all. */
export function useOffers(record: MatchRecord, row: TimelineRow | undefined) {
  const redo = useRedoOffer(record);
  const followFlag = useFollowFlag(record);
  const run = (command: Command) =>
    acceptedOrTold(runOnMatch(record.match.id, command));
  const latest = row && { record, row, run, followFlag };
  return compact([redo, ...OFFERINGS.map(offer => latest && offer(latest))]);
}
