import { t } from '@lingui/core/macro';
import type { MatchRecord } from '../domain/match';
import { finalResult, resultOf } from '../engine/match/queries/result';
import { penaltiesOf } from '../engine/shootout/standing';
import { resultName } from './names';
import { penaltiesLine } from './penalties';

/** How a finished match ended, in two parts: "After extra time" and "Won 4–2 on penalties". */
export function verdictOf(record: MatchRecord) {
  const { match } = record;
  const result = finalResult(record);
  const shootout = penaltiesOf(match);
  return (
    result && {
      when: match.extraTime ? t`After extra time` : t`Full time`,
      outcome: penaltiesLine(match) ?? resultName(result),
      /** Whose colour the outcome takes. */
      tone: shootout?.winner ? resultOf(shootout.score) : result,
    }
  );
}
