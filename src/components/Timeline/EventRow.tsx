import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import {
  GuestTag,
  ListRow,
  makeStyles,
  Row,
  space,
  Text,
} from '../../design-system';
import { formatScore } from '../../presenters/figures';
import type { TimelineRow } from '../../presenters/timeline';
import { EventMark } from './EventMark';

type Props = { row: TimelineRow; onPress?: (row: TimelineRow) => void };

/** Rows are worded afresh after every action, so they are compared by value. */
export const EventRow = memo(({ row, onPress }: Props) => {
  const styles = useStyles();
  const score = row.score && formatScore(row.score);
  if (row.kind === 'periodEnd') {
    return (
      <Text
        variant="eyebrow"
        color="textSecond"
        align="center"
        style={styles.periodEnd}
      >
        {row.title} · {score}
      </Text>
    );
  }
  return (
    <ListRow
      testID="event-row"
      title={row.title}
      tags={row.person?.isGuest && <GuestTag />}
      detail={row.detail}
      warning={row.warning}
      onPress={onPress && (() => onPress(row))}
      leading={
        <Row gap="xs">
          <Text variant="figureSmall" style={styles.minute}>
            {row.minute}′
          </Text>
          <EventMark kind={row.kind} />
        </Row>
      }
      trailing={score && <Text variant="figure">{score}</Text>}
    />
  );
}, isEqual);

const useStyles = makeStyles(colors => ({
  minute: { minWidth: 28 },
  periodEnd: { paddingVertical: space.sm, backgroundColor: colors.inset },
}));
