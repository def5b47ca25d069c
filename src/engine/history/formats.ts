import type { MatchDigest } from '../../domain/digest';
import type { Match } from '../../domain/match';
import { RULE_RANGES, type MatchRules } from '../../domain/settings';
import { foldText } from '../text';
import { earlierMatches } from './history';

const FORMAT_RULES = Object.keys(RULE_RANGES) as (keyof typeof RULE_RANGES)[];

export const isSameFormat = (one: MatchRules, other: MatchRules) =>
  FORMAT_RULES.every(rule => one[rule] === other[rule]);

/** The format last set by hand for this team and competition, unless the draft has it already. */
export function formatToOffer(
  history: MatchDigest[],
  draft: Pick<Match, 'id' | 'teamId' | 'competition'>,
  current: MatchRules,
) {
  const competition = foldText(draft.competition ?? '');
  const earlier = earlierMatches(history, draft).find(
    ({ match }) =>
      match.ownFormat && foldText(match.competition ?? '') === competition,
  )?.match.settingsSnapshot;
  return earlier && !isSameFormat(earlier, current) ? earlier : undefined;
}
