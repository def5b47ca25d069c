import sumBy from 'lodash/sumBy';
import type { MatchRecord } from '../../../domain/match';
import { replay, type Tally } from '../replay';
import { teamLine } from './playerLines';

export type SideCount = 'fouls' | 'yellows' | 'reds' | 'timeouts';

/** What is counted for both teams, besides goals. */
export function sideCounts(record: MatchRecord): Record<SideCount, Tally> {
  const { periods, opposition } = replay(record);
  const ours = teamLine(record);
  const overPeriods = (count: 'fouls' | 'timeouts') => ({
    for: sumBy(periods, period => period[count].for),
    against: sumBy(periods, period => period[count].against),
  });
  return {
    fouls: overPeriods('fouls'),
    yellows: { for: ours.yellows, against: opposition.yellows },
    reds: { for: ours.reds, against: opposition.reds },
    timeouts: overPeriods('timeouts'),
  };
}
