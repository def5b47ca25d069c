import { t } from '@lingui/core/macro';
import partition from 'lodash/partition';
import { memo } from 'react';
import { SpellList } from '../../components/SpellList';
import { Card, Text } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { seasonFours } from '../../engine/stats/teamPlay';
import { littleTimeNote } from '../../presenters/season/rankings';
import { foursNote, seasonFourRow } from '../../presenters/season/teamPlay';
import { Note } from './Note';

export const Fours = memo(({ overview }: { overview: StatsOverview }) => {
  const fours = seasonFours(overview);
  const [brief, ranked] = partition(fours, 'hasLittleTime');
  return (
    <>
      <SpellList
        title={t`Ranked by goal difference`}
        rows={ranked.map(seasonFourRow)}
        firstRows={8}
        rowTestID="season-four"
      />
      <SpellList
        title={t`Little time together`}
        rows={brief.map(seasonFourRow)}
        rowTestID="season-four"
      />
      {fours.length === 0 && (
        <Card>
          <Text color="textSecond">{t`No four squad players have had time together in these matches.`}</Text>
        </Card>
      )}
      {brief.length > 0 && <Note text={littleTimeNote(overview.enoughMs)} />}
      <Note text={foursNote()} />
    </>
  );
});
