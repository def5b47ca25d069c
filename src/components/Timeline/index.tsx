import { t } from '@lingui/core/macro';
import differenceBy from 'lodash/differenceBy';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {
  Chip,
  LinkButton,
  ListCard,
  ListRow,
  Row,
  Stack,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { timelineOf, type TimelineRow } from '../../presenters/timeline';
import { useCast } from '../../store/matchHooks';
import { openCorrection } from '../corrections/openCorrection';
import { useFollowFlag } from '../corrections/useFollowFlag';
import { EventRow } from './EventRow';
import { JustAdded } from './JustAdded';

const FIRST_ROWS = { log: 12, story: 60 };

type Props = {
  record: MatchRecord;
  /** A log has everything, latest first. A story runs from kick-off, with substitutions a tap away. */
  as: 'log' | 'story';
  /** A control beside "Add event". */
  action?: ReactNode;
  /** Fills its space, and scrolls by itself. */
  scrolls?: boolean;
};

const isChangeRow = ({ kind }: TimelineRow) =>
  kind === 'sub' || kind === 'swap';

/** A match's events. Any of them can be edited or deleted here, and a missed one added. */
export function Timeline({ record, as, action, scrolls }: Props) {
  const cast = useCast(record);
  const [showsChanges, setShowsChanges] = useState(as === 'log');
  const [limit, setLimit] = useState(FIRST_ROWS[as]);
  const matchId = record.match.id;
  const edit = useLatestCallback(({ kind, period, events }: TimelineRow) =>
    openCorrection(
      matchId,
      kind === 'periodEnd'
        ? { of: 'periodLength', period }
        : { of: 'event', events },
    ),
  );
  const addStint = useFollowFlag(record);
  const all = useMemo(() => timelineOf(record, cast), [record, cast]);
  const [isAdding, setAdding] = useState(false);
  const [addedKey, setAddedKey] = useState<string>();
  // What a correction has just added must not stay hidden.
  const [known, setKnown] = useState(all);
  if (known !== all && as === 'story') {
    const added = differenceBy(all, known, 'key');
    const [first] = added;
    setKnown(all);
    setShowsChanges(showsChanges || added.some(isChangeRow));
    setLimit(first ? Math.max(limit, all.indexOf(first) + 1) : limit);
    setAddedKey(isAdding ? first?.key : undefined);
    setAdding(false);
  }
  function add() {
    setAdding(true);
    openCorrection(matchId, { of: 'event', events: [] });
  }
  const rows = all.filter(row => showsChanges || !isChangeRow(row));
  if (as === 'log') {
    rows.reverse();
  }

  const hasChip = as === 'story' && all.some(isChangeRow);
  return (
    <Stack gap={as === 'story' ? 'sm' : undefined} fill={scrolls}>
      <Row gap={hasChip ? 'sm' : 'xs'} wrap={hasChip} style={styles.controls}>
        <Row fill={!hasChip} style={styles.grows}>
          {hasChip ? (
            <Chip
              label={t`Substitutions`}
              icon={showsChanges ? 'check' : undefined}
              selected={showsChanges}
              onPress={() => setShowsChanges(!showsChanges)}
            />
          ) : (
            <Text variant="eyebrow" color="textSecond" numberOfLines={1}>
              {all.length > 0 && t`Tap a row to edit`}
            </Text>
          )}
        </Row>
        <LinkButton label={t`Add event`} icon="add" onPress={add} />
        {action}
      </Row>
      <ListCard scrolls={scrolls}>
        {rows.length === 0 && (
          <ListRow
            title={t`No events yet`}
            detail={t`Goals, fouls, cards and changes show here as you enter them.`}
          />
        )}
        {rows.slice(0, limit).map(row => {
          const drawn = (
            <EventRow
              key={row.key}
              row={row}
              onPress={edit}
              onPressFlag={addStint}
            />
          );
          return row.key === addedKey ? (
            <JustAdded key={row.key}>{drawn}</JustAdded>
          ) : (
            drawn
          );
        })}
        {rows.length > limit && (
          <LinkButton
            label={as === 'log' ? t`Show earlier events` : t`Show later events`}
            icon="expand"
            onPress={() => setLimit(limit * 4)}
          />
        )}
      </ListCard>
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'flex-end' },
  grows: { flexGrow: 1 },
});
