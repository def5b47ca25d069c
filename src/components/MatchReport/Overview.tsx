import { t } from '@lingui/core/macro';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Court,
  LinkButton,
  ListCard,
  ListRow,
  PlayerToken,
  Row,
  Section,
  Stack,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { startingLineup } from '../../engine/match/lineup';
import { goalRows } from '../../presenters/matchFacts';
import { fourRows, unevenRows } from '../../presenters/matchFigures';
import { slotName } from '../../presenters/names';
import type { Cast } from '../../presenters/timeline';
import { useCast } from '../../store/matchHooks';
import { useFollowFlag } from '../corrections/useFollowFlag';
import { KickList } from '../penalties/KickList';
import { SpellList } from '../SpellList';
import { EventRow } from '../Timeline/EventRow';
import { Details } from './Details';
import { GoalsChart } from './GoalsChart';
import { RotationChart } from './RotationChart';
import { UsAndThem } from './UsAndThem';
import { useReportLayout } from './useReportLayout';

const FIRST_GOALS = 12;

type PartProps = { record: MatchRecord; cast: Cast };

function Goals({ record, cast }: PartProps) {
  const [limit, setLimit] = useState(FIRST_GOALS);
  const rows = goalRows(record, cast);
  const followFlag = useFollowFlag(record);
  return (
    <Section title={t`Goals`}>
      <ListCard>
        {rows.length === 0 && (
          <ListRow
            title={t`No goals`}
            detail={t`If one was missed, add it under Timeline.`}
          />
        )}
        {rows.slice(0, limit).map(row => (
          <EventRow key={row.key} row={row} onPressFlag={followFlag} />
        ))}
        {rows.length > limit && (
          <LinkButton
            label={t`Show all ${rows.length} goals`}
            icon="expand"
            onPress={() => setLimit(Infinity)}
          />
        )}
      </ListCard>
    </Section>
  );
}

function StartingFive({ record, cast }: PartProps) {
  const starters = startingLineup(record.players);
  return (
    <Section title={t`Starting five`}>
      <Court
        style={styles.court}
        renderSlot={(slot, height) => {
          const person = cast.people.get(starters[slot] ?? '');
          return (
            person && (
              <PlayerToken
                shirt={person}
                height={height}
                inGoal={slot === 'GK'}
              >
                {slotName(slot)}
              </PlayerToken>
            )
          );
        }}
      />
    </Section>
  );
}

const Spells = ({ record, cast }: PartProps) => (
  <>
    <SpellList
      title={t`Fours`}
      rows={fourRows(record, cast.people)}
      rowTestID="four-row"
    />
    <SpellList
      title={t`Uneven play`}
      rows={unevenRows(record)}
      rowTestID="uneven-row"
    />
  </>
);

/** What starts out of view, so that the rest does not wait for it. */
const Below = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;

export function Overview({ record }: { record: MatchRecord }) {
  const cast = useCast(record);
  const charts = (
    <>
      <KickList match={record.match} cast={cast} />
      <GoalsChart record={record} cast={cast} />
      <RotationChart record={record} people={cast.people} />
    </>
  );
  const spells = <Spells record={record} cast={cast} />;
  const events = (
    <>
      <Goals record={record} cast={cast} />
      <UsAndThem record={record} />
    </>
  );
  const background = (
    <>
      <StartingFive record={record} cast={cast} />
      <Details match={record.match} />
    </>
  );
  return useReportLayout().hasTwoColumns ? (
    <Row gap="lg" align="top">
      <Stack fill gap="md">
        {charts}
        {spells}
      </Stack>
      <Stack fill gap="md">
        {events}
        {background}
      </Stack>
    </Row>
  ) : (
    <Stack gap="md">
      {charts}
      <Below>
        {events}
        {spells}
        {background}
      </Below>
    </Stack>
  );
}

const styles = StyleSheet.create({
  court: { height: 290 },
});
