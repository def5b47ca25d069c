import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import {
  ListCard,
  makeStyles,
  Row,
  space,
  Stack,
  Text,
} from '../../design-system';
import { spokenList } from '../../i18n/phrases';
import type { DifferenceRow } from '../../presenters/files/differences';
import { useFirstFew } from './useFirstFew';

const ROWS_AT_FIRST = 6;

function Value({ text }: { text?: string }) {
  const styles = useStyles();
  return (
    <Text
      variant={text ? 'label' : 'caption'}
      color={text ? 'text' : 'textSecond'}
      numberOfLines={8}
      style={styles.value}
    >
      {text ?? t`None`}
    </Text>
  );
}

function Line({ title, detail, ours, theirs }: DifferenceRow) {
  const styles = useStyles();
  const [mine, file] = [ours ?? t`None`, theirs ?? t`None`];
  return (
    <Row
      accessible
      role="group"
      aria-label={spokenList(title, detail, t`mine: ${mine}`, t`file: ${file}`)}
      gap="sm"
      style={styles.line}
    >
      <Stack style={styles.subject}>
        <Text variant="nameSmall">{title}</Text>
        {detail ? (
          <Text variant="caption" color="textSecond">
            {detail}
          </Text>
        ) : null}
      </Stack>
      <Value text={ours} />
      <Value text={theirs} />
    </Row>
  );
}

type Props = { heading: ReactNode; rows: DifferenceRow[] };

/** One team, one match or the settings: the device's version beside the file's. */
export function Comparison({ heading, rows }: Props) {
  const styles = useStyles();
  const [shown, more] = useFirstFew(rows, ROWS_AT_FIRST);
  return (
    <ListCard testID="comparison">
      {heading}
      {rows.length > 0 && (
        <Row aria-hidden gap="sm" style={styles.columns}>
          <Stack style={styles.subject} />
          {[t`Mine`, t`File`].map(side => (
            <Text
              key={side}
              variant="eyebrow"
              color="textSecond"
              style={styles.value}
            >
              {side}
            </Text>
          ))}
        </Row>
      )}
      {shown.map((row, index) => (
        <Line key={index} {...row} />
      ))}
      {more}
    </ListCard>
  );
}

const useStyles = makeStyles(colors => ({
  columns: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.inset,
  },
  line: {
    minHeight: 40,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
  },
  subject: { flex: 1.1 },
  value: { flex: 1 },
}));
