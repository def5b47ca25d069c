import { t } from '@lingui/core/macro';
import { ask, showToast } from '../../design-system';
import type { MatchEvent, MatchRecord } from '../../domain/match';
import { deleteEvents } from '../../engine/match/commands/corrections';
import type { People } from '../../engine/match/queries/people';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { minutesSummary } from '../../presenters/corrections';
import { runOnMatch } from '../../store/matches';
import { playDifferently, rehearse } from '../corrections/rehearse';

/** Deletes an action, and says whose minutes changed. If that could reach past the interval, it asks how far. */
export async function deleteAction(
  record: MatchRecord,
  events: MatchEvent[],
  people: People,
) {
  const deletion = (carriesOn: boolean) =>
    deleteEvents(
      events.map(({ id }) => id),
      { carriesOn },
    );
  const short = rehearse(record, deletion(false));
  const long = rehearse(record, deletion(true));
  const answer = playDifferently(short, long)
    ? await ask({
        title: t`Carry on after the interval?`,
        message: t`The next period’s line-up can stay as it was entered, or follow until these players’ next change.`,
        confirm: t`This period only`,
        alternative: t`Carry on`,
      })
    : 'confirm';
  const carriesOn = answer === 'alternative';
  const isDeleted =
    answer !== undefined &&
    acceptedOrTold(runOnMatch(record.match.id, deletion(carriesOn)));
  const { minutes } = carriesOn ? long : short;
  if (isDeleted && minutes.length > 0) {
    showToast(minutesSummary(minutes, people));
  }
  return isDeleted;
}
