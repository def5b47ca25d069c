import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { MatchRow } from '../../components/history/MatchRow';
import { CardMark } from '../../design-system';
import type { Match } from '../../domain/match';
import type { Appearance } from '../../engine/stats/career';
import { addLine, blankTotals } from '../../engine/stats/totals';
import { formatAsWritten } from '../../presenters/matchFacts';
import {
  concededInWords,
  figuresInWords,
  figureText,
} from '../../presenters/season/rankings';

const DEEDS = ['goals', 'assists', 'saves'] as const;
const CARDS = ['yellows', 'reds'] as const;

/** A line may wrap between facts, and not inside one. */
const unbroken = (fact: string | false) =>
  fact && fact.replaceAll(' ', '\u00A0');

type Props = Appearance & {
  ruled: boolean;
  keepsGoal: boolean;
  namesYear: boolean;
  onPress: (match: Match) => void;
};

export const AppearanceRow = memo(
  ({ match, line, keepsGoal, namesYear, ...row }: Props) => {
    const totals = addLine(blankTotals(), line, match);
    const minutes = figureText(totals, 'minutes');
    return (
      <MatchRow
        {...row}
        testID="appearance"
        match={match}
        facts={[
          formatAsWritten(match.dateTime, namesYear ? 'date' : 'day'),
          !match.untimed && (line.appeared ? t`${minutes} min` : t`Unused`),
          ...figuresInWords(totals, DEEDS),
          // For a goalkeeper the score says it already, unless they shared the goal.
          !(keepsGoal && line.conceded === match.scoreAgainst) &&
            concededInWords(line),
          ...figuresInWords(totals, CARDS),
        ].map(unbroken)}
        tags={
          line.yellows + line.reds > 0 && (
            <>
              {line.yellows > 0 && <CardMark card="yellow" />}
              {line.reds > 0 && <CardMark card="red" />}
            </>
          )
        }
      />
    );
  },
);
