import { t } from '@lingui/core/macro';
import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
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
  Touchable,
  type ColorRole,
} from '../../design-system';
import type { Match } from '../../domain/match';
import type {
  Counts,
  PlayerLine,
} from '../../engine/match/queries/playerLines';
import { spokenList } from '../../i18n/phrases';
import { spokenPerson } from '../../presenters/people';
import {
  cellText,
  partPlayed,
  playerColumns,
} from '../../presenters/playerTable';
import { openCorrection } from '../corrections/openCorrection';

const CHARACTER_WIDTH = 8;
const NARROWEST_COLUMN = 21;
/** Figures grow no further than their columns allow. */
const LARGEST_TEXT = 1.1;

/** The columns, each as wide as its longest figure. */
export function tableLayout(match: Match, rows: Counts[], isRoomy: boolean) {
  const columns = playerColumns(match).map(column => {
    const longest = Math.max(...rows.map(row => cellText(row, column).length));
    const width = Math.max((longest + 1) * CHARACTER_WIDTH, NARROWEST_COLUMN);
    return { ...column, width: width + (isRoomy ? space.md : 0) };
  });
  return { columns, isRoomy };
}

type Layout = ReturnType<typeof tableLayout>;

const spokenCounts = (counts: Counts, { columns }: Layout) =>
  columns
    .map(column => `${column.name} ${cellText(counts, column)}`)
    .join(', ');

/** `children` follow the figures. */
type RowProps = { layout: Layout; children: ReactNode };

/** A correction changes few rows, so they are compared by what they hold. */
const holdTheSame = (before: RowProps, after: RowProps) =>
  before.children === after.children && isEqual(before, after);

type CellProps = {
  testID: string;
  text: string;
  ink: ColorRole;
  isNought: boolean;
  width: number;
};

const Cell = memo(({ testID, text, ink, isNought, width }: CellProps) => {
  const styles = useStyles();
  return (
    <Text
      role="cell"
      testID={testID}
      variant="figureSmall"
      color={isNought ? 'textSecond' : ink}
      align="center"
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[{ width }, isNought && styles.nought]}
    >
      {text}
    </Text>
  );
});

const Cells = ({ counts, layout }: { counts: Counts; layout: Layout }) =>
  layout.columns.map(column => {
    const value = counts[column.key];
    const swing = value > 0 ? 'action' : 'danger';
    return (
      <Cell
        key={column.key}
        testID={column.testID}
        text={cellText(counts, column)}
        ink={column.key === 'plusMinus' ? swing : 'text'}
        isNought={value === 0}
        width={column.width}
      />
    );
  });

/** Each row speaks its columns' names, so a screen reader skips these. */
export const HeadingRow = memo(({ layout, children }: RowProps) => {
  const styles = useStyles();
  return (
    <Row
      aria-hidden
      testID="player-headings"
      style={[styles.row, styles.heading]}
    >
      <Stack fill>
        <Text variant="eyebrow" color="textSecond">{t`Player`}</Text>
      </Stack>
      {layout.columns.map(column => (
        <View
          key={column.key}
          style={[{ width: column.width }, styles.centred]}
        >
          {column.card ? (
            <CardMark card={column.card} />
          ) : (
            <Text
              variant="time"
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
}, holdTheSame);

export const PlayerRow = memo(
  (
    props: RowProps & { line: PlayerLine; matchId: string; hasStints: boolean },
  ) => {
    const { line, layout, matchId, hasStints, children } = props;
    const { person } = line;
    const styles = useStyles();
    const part = partPlayed(line);
    const onPress = hasStints
      ? () => openCorrection(matchId, { of: 'player', personId: person.id })
      : undefined;
    const Frame = onPress ? Touchable : View;
    return (
      <Frame
        accessible
        role="row"
        aria-label={spokenPerson(
          person,
          undefined,
          part,
          spokenCounts(line, layout),
        )}
        accessibilityHint={onPress && t`Lists the player’s stints`}
        onPress={onPress}
        testID={`line-${person.number ?? person.id}`}
        style={[styles.row, styles.across]}
      >
        <Row fill gap="xs" role="rowheader">
          <Text variant="figureSmall" color="textSecond" style={styles.number}>
            {person.number ?? '–'}
          </Text>
          <Stack fill>
            <Text variant="name" numberOfLines={2}>
              {layout.isRoomy ? person.name : person.shortName}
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
        <Cells counts={line} layout={layout} />
        {children}
      </Frame>
    );
  },
  holdTheSame,
);

export const TeamRow = memo((props: RowProps & { counts: Counts }) => {
  const { counts, layout, children } = props;
  const styles = useStyles();
  return (
    <Row
      accessible
      role="row"
      aria-label={spokenList(t`Team`, spokenCounts(counts, layout))}
      style={[styles.row, styles.total]}
    >
      <Stack fill role="rowheader">
        <Text variant="button">{t`Team`}</Text>
      </Stack>
      <Cells counts={counts} layout={layout} />
      {children}
    </Row>
  );
}, holdTheSame);

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: size.control,
    paddingLeft: space.sm + 2,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  across: { flexDirection: 'row', alignItems: 'center' },
  heading: {
    minHeight: 36,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.inset,
  },
  total: { borderTopWidth: 1, borderColor: colors.frame },
  centred: { alignItems: 'center' },
  number: { minWidth: 20 },
  tags: { columnGap: space.xs },
  nought: { fontFamily: fonts.medium, fontSize: 14 },
}));
