import { plural, t } from '@lingui/core/macro';
import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import type { MatchRecord } from '../domain/match';
import { playerLines } from '../engine/match/queries/playerLines';
import { replay } from '../engine/match/replay';
import { scoreLine } from './matchFacts';
import { penaltiesLine } from './penalties';
import { nameInText } from './people';
import type { Cast } from './timeline';

/** A few lines for a group chat. They leave out anyone's minutes, cards and plus-minus. */
export function resultMessage(record: MatchRecord, cast: Cast) {
  const { ownGoals } = replay(record);
  const scorers = compact([
    ...orderBy(playerLines(record, cast.people), 'goals', 'desc').map(
      ({ person, goals }) =>
        goals > 0 && nameInText(person) + (goals > 1 ? ` ×${goals}` : ''),
    ),
    ownGoals > 0 &&
      plural(ownGoals, { one: '# own goal', other: '# own goals' }),
  ]).join(', ');
  return compact([
    scoreLine(record, cast),
    penaltiesLine(record.match) ??
      (record.match.extraTime && t`After extra time`),
    record.match.competition,
    scorers && t`Scorers: ${scorers}`,
  ]).join('\n');
}
