import { plural, t } from '@lingui/core/macro';
import type { StatsOverview } from '../../engine/stats/overview';
import {
  seasonUnevenPlay,
  type GoalBand,
  type Outings,
  type SeasonFour,
} from '../../engine/stats/teamPlay';
import { dotted, isolated } from '../../i18n/phrases';
import { formatDuration } from '../figures';
import { situationName, type SpellRow } from '../matchFigures';
import { figureInWords } from '../stats';

const rowOf = (
  title: string,
  time: string,
  { matches, goals }: Omit<Outings, 'playedMs'>,
): SpellRow => ({
  title,
  detail: dotted(time, figureInWords(matches, 'matches')),
  goals,
});

export const seasonFourRow = ({
  members,
  playedMs: togetherMs,
  ...four
}: SeasonFour) =>
  rowOf(
    members.map(({ shortName }) => isolated(shortName)).join(', '),
    t`${formatDuration(togetherMs)} together`,
    four,
  );

export const seasonUnevenRows = (overview: StatsOverview) =>
  seasonUnevenPlay(overview).map(({ situation, playedMs, ...outings }) =>
    rowOf(situationName(situation), formatDuration(playedMs), outings),
  );

export const foursNote = () =>
  t`Time together, and the goals for and against in that time. A four with a guest is only in its match’s summary.`;

export const bandName = ({ minutes }: GoalBand) =>
  minutes ? `${minutes.first}–${minutes.last}′` : t`Extra time`;

export const bandInWords = ({ minutes, goals }: GoalBand) =>
  minutes
    ? t`Minutes ${minutes.first} to ${minutes.last}: ${goals.for} for, ${goals.against} against`
    : t`Extra time: ${goals.for} for, ${goals.against} against`;

export const goalsWithoutTimeNote = (count: number) =>
  count > 0
    ? plural(count, {
        one: '# goal has no time, and is in no band.',
        other: '# goals have no time, and are in no band.',
      })
    : undefined;
