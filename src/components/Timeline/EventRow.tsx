import { t } from '@lingui/core/macro';
import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import {
  GuestTag,
  Icon,
  ListRow,
  makeStyles,
  Row,
  size,
  space,
  Stack,
  Text,
  Touchable,
} from '../../design-system';
import { formatScore } from '../../presenters/figures';
import type { TimelineRow } from '../../presenters/timeline';
import { EventMark } from './EventMark';

type Props = {
  row: TimelineRow;
  onPress?: (row: TimelineRow) => void;
  /** On the flag of a player who was off court. */
  onPressFlag: (row: TimelineRow) => void;
};

/** Rows are worded afresh after every action, so they are compared by value. */
export const EventRow = memo(({ row, onPress, onPressFlag }: Props) => {
  const styles = useStyles();
  const score = row.score && formatScore(row.score);
  const open = onPress && (() => onPress(row));
  if (row.kind === 'periodEnd') {
    return (
      <Touchable
        testID="period-end"
        accessibilityHint={t`Corrects the period’s length`}
        onPress={open}
        style={[styles.band, styles.periodEnd]}
      >
        <Stack fill>
          <Text variant="eyebrow" color="textSecond">
            {row.title} · {score}
          </Text>
        </Stack>
        <Text variant="time" color="textSecond">
          {row.detail}
        </Text>
        <Icon name="edit" size={14} color="textSecond" />
      </Touchable>
    );
  }
  return (
    <>
      <ListRow
        testID="event-row"
        title={row.title}
        tags={row.person?.isGuest && <GuestTag />}
        detail={row.detail}
        warning={row.offCourtId ? undefined : row.warning}
        onPress={open}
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
      {row.offCourtId !== undefined && (
        <Touchable
          onPress={() => onPressFlag(row)}
          style={[styles.band, styles.flag]}
        >
          <Icon name="warning" size={16} color="red" />
          <Stack fill>
            <Text variant="label" color="red">
              {row.warning}
            </Text>
          </Stack>
          <Text variant="eyebrow" color="red">{t`Add a stint`}</Text>
          <Icon name="forward" size={16} color="red" />
        </Touchable>
      )}
    </>
  );
}, isEqual);

const useStyles = makeStyles(colors => ({
  minute: { minWidth: 28 },
  band: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  periodEnd: { backgroundColor: colors.inset },
  flag: { backgroundColor: colors.redTint },
}));
