import kebabCase from 'lodash/kebabCase';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  CaptainTag,
  CardMark,
  fonts,
  GuestTag,
  makeStyles,
  Row,
  size,
  space,
  Stack,
  Text,
} from '../../design-system';
import { cellText, COLUMNS, type Column } from '../../engine/report/columns';
import {
  partPlayed,
  type Counts,
  type PlayerLine,
} from '../../engine/report/playerLines';
import { spokenPerson } from '../personMarks';

const WIDTHS: Record<Column['key'], number> = {
  playedMs: 48,
  goals: 25,
  assists: 22,
  saves: 24,
  fouls: 22,
  yellows: 20,
  reds: 20,
  plusMinus: 30,
};
/** Figures grow no further than their columns allow. */
const LARGEST_TEXT = 1.1;

const widthOf = ({ key }: Column, isRoomy: boolean) => ({
  width: WIDTHS[key] + (isRoomy ? space.md : 0),
});

const spokenCounts = (counts: Counts) =>
  COLUMNS.map(column => `${column.name} ${cellText(counts, column)}`).join(
    ', ',
  );

/** `children` follow the figures. */
type RowProps = { isRoomy: boolean; children: ReactNode };

function Cells({ counts, isRoomy }: { counts: Counts; isRoomy: boolean }) {
  const styles = useStyles();
  return COLUMNS.map(column => {
    const value = counts[column.key];
    const swing = value > 0 ? 'action' : 'danger';
    const ink = column.key === 'plusMinus' ? swing : 'text';
    return (
      <Text
        key={column.key}
        role="cell"
        testID={kebabCase(column.name)}
        variant="figureSmall"
        color={value === 0 ? 'textSecond' : ink}
        align="center"
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[widthOf(column, isRoomy), value === 0 && styles.nought]}
      >
        {cellText(counts, column)}
      </Text>
    );
  });
}

export function HeadingRow({ isRoomy, children }: RowProps) {
  const styles = useStyles();
  return (
    <Row role="row" style={[styles.row, styles.heading]}>
      <Stack fill role="columnheader">
        <Text variant="eyebrow" color="textSecond">
          Player
        </Text>
      </Stack>
      {COLUMNS.map(column => (
        <View
          key={column.key}
          accessible
          role="columnheader"
          aria-label={column.name}
          style={[widthOf(column, isRoomy), styles.centred]}
        >
          {column.card ? (
            <CardMark card={column.card} />
          ) : (
            <Text
              variant="eyebrow"
              color="textSecond"
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {column.letters}
            </Text>
          )}
        </View>
      ))}
      {children}
    </Row>
  );
}

export function PlayerRow(props: RowProps & { line: PlayerLine }) {
  const { line, isRoomy, children } = props;
  const { person } = line;
  const styles = useStyles();
  const part = partPlayed(line);
  return (
    <Row
      accessible
      role="row"
      aria-label={spokenPerson(person, undefined, part, spokenCounts(line))}
      testID={`line-${person.number ?? person.id}`}
      style={styles.row}
    >
      <Row fill gap="xs" role="rowheader">
        <Text variant="figureSmall" color="textSecond" style={styles.number}>
          {person.number ?? '–'}
        </Text>
        <Stack fill>
          <Text variant="name" numberOfLines={isRoomy ? 2 : 1}>
            {isRoomy ? person.name : person.shortName}
          </Text>
          <Row wrap style={styles.tags}>
            {person.isGuest && <GuestTag />}
            {person.captain && <CaptainTag />}
            <Text variant="time" color="textSecond">
              {part}
            </Text>
          </Row>
        </Stack>
      </Row>
      <Cells counts={line} isRoomy={isRoomy} />
      {children}
    </Row>
  );
}

export function TeamRow(props: RowProps & { counts: Counts }) {
  const { counts, isRoomy, children } = props;
  const styles = useStyles();
  return (
    <Row
      accessible
      role="row"
      aria-label={`Team, ${spokenCounts(counts)}`}
      style={[styles.row, styles.total]}
    >
      <Stack fill role="rowheader">
        <Text variant="button">Team</Text>
      </Stack>
      <Cells counts={counts} isRoomy={isRoomy} />
      {children}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: size.control,
    paddingLeft: space.sm + 2,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  heading: { minHeight: 36, backgroundColor: colors.inset },
  total: { borderTopWidth: 1, borderColor: colors.frame },
  centred: { alignItems: 'center' },
  number: { minWidth: 20 },
  tags: { columnGap: space.xs },
  nought: { fontFamily: fonts.medium, fontSize: 14 },
}));
