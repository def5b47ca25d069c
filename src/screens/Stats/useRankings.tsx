import { t } from '@lingui/core/macro';
import chunk from 'lodash/chunk';
import clamp from 'lodash/clamp';
import { useState } from 'react';
import {
  LinkButton,
  Section,
  size,
  useClearHeight,
  useLayout,
} from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { MEASURES, type Measure } from '../../engine/stats/rankings';
import { measureNoun } from '../../presenters/season/rankings';
import { Note } from './Note';
import { RankingBody } from './RankingBody';
import { RankingHead } from './RankingHead';

/** What a rank and a name take before the columns grow wider than a thumb. */
const NAME_WIDTH = 170;
const WIDEST_COLUMN = 56;
/** About what the bars and all that stands over the first row take. */
const LEAD_HEIGHTS = { phone: 770, tablet: 620, beside: 300 };
const WHOLE = [MEASURES];
const HALVES = chunk(MEASURES, MEASURES.length / 2);

/**
 * The parts of the player table, for a page that keeps its head in view.
 * Where the columns do not all fit, it shows the half that holds the chosen one.
 */
export function useRankings(
  overview: StatsOverview,
  width: number,
  onOpen: (playerId: string) => void,
) {
  const [sortedBy, setSortedBy] = useState<Measure>('goals');
  const room = width - 2 * size.frame;
  const sets: (readonly Measure[])[] =
    room - NAME_WIDTH < MEASURES.length * size.touch ? HALVES : WHOLE;
  const measures = sets.find(set => set.includes(sortedBy))!;
  const hidden = sets.find(set => set !== measures)?.[0];
  const figuresWidth =
    measures.length *
    clamp(
      Math.floor((room - NAME_WIDTH) / measures.length),
      size.touch,
      WIDEST_COLUMN,
    );
  const layout = { measures, sortedBy, nameWidth: room - figuresWidth };
  const { isTablet, isLandscape } = useLayout();
  const height = useClearHeight();
  const leadHeight =
    LEAD_HEIGHTS[isTablet ? (isLandscape ? 'beside' : 'tablet') : 'phone'];
  const rowsInView = Math.max(0, Math.ceil((height - leadHeight) / size.touch));

  return {
    title: (
      <Section
        title={t`Ranked by ${measureNoun(sortedBy)}`}
        action={
          hidden ? (
            <LinkButton
              label={t`Other figures`}
              icon="swap"
              repeatable
              onPress={() => setSortedBy(hidden)}
            />
          ) : (
            <Note text={t`Tap a column to sort`} />
          )
        }
      />
    ),
    head: <RankingHead {...layout} onSort={setSortedBy} />,
    body: (
      <RankingBody
        {...layout}
        overview={overview}
        rowsInView={rowsInView}
        onOpen={onOpen}
      />
    ),
  };
}
