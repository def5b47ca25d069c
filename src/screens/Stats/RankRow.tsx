import { t } from '@lingui/core/macro';
import kebabCase from 'lodash/kebabCase';
import { memo } from 'react';
import { View } from 'react-native';
import {
  fonts,
  makeStyles,
  radius,
  Stack,
  Text,
  Touchable,
} from '../../design-system';
import {
  MEASURES,
  type Measure,
  type Ranked,
} from '../../engine/stats/rankings';
import type { Member } from '../../engine/stats/roster';
import { ordinal, spokenList } from '../../i18n/phrases';
import { formatDuration } from '../../presenters/figures';
import { figuresInWords, figureText } from '../../presenters/season/rankings';
import { useTableStyles, type TableLayout } from './tableStyles';

/** Longer figures are set smaller, and do not grow with the system's text, to stay inside their column. */
const MOST_DIGITS = 3;
const TEST_IDS = Object.fromEntries(
  MEASURES.map(each => [each, kebabCase(each)]),
);
const RANK_WIDTH = 32;
const LETTER_WIDTH = 7.2;
const USUAL_NAME_LETTERS = 13;

const lettersWithin = (width: number) => (width - RANK_WIDTH) / LETTER_WIDTH;

/** A name in full where it fits. Where few would, everyone goes by their short name. */
function nameWithin(width: number, { name, shortName }: Member) {
  return Math.max(name.length, USUAL_NAME_LETTERS) <= lettersWithin(width)
    ? name
    : shortName;
}

type CellProps = { measure: Measure; text: string; isSorted: boolean };

const Cell = memo(({ measure, text, isSorted }: CellProps) => {
  const styles = useStyles();
  const isLong = text.length > MOST_DIGITS;
  return (
    <Text
      testID={TEST_IDS[measure]}
      variant={isSorted ? 'figureSmall' : 'time'}
      color={text === '0' ? 'textSecond' : 'text'}
      align="center"
      allowFontScaling={!isLong}
      style={[
        styles.cell,
        !isSorted && styles.figure,
        isLong && styles.longFigure,
      ]}
    >
      {text}
    </Text>
  );
});

type Props = Ranked & TableLayout & { onOpen: (playerId: string) => void };

export function RankRow({
  rank,
  player,
  hasLittleTime,
  measures,
  sortedBy,
  nameWidth,
  onOpen,
}: Props) {
  const table = useTableStyles();
  const styles = useStyles();
  const time = formatDuration(player.playedMs);
  const remarks = [
    hasLittleTime && t`Only ${time}`,
    player.isFormer && t`Former player`,
  ];
  const name = nameWithin(nameWidth, player);
  const remark = remarks.find(Boolean);
  return (
    <Touchable
      testID="rank-row"
      label={spokenList(
        rank !== undefined && ordinal(rank),
        player.name,
        ...remarks,
        ...figuresInWords(player, measures),
      )}
      onPress={() => onOpen(player.playerId)}
      style={[table.line, styles.ruled]}
    >
      <View style={[table.who, { width: nameWidth }]}>
        <Text
          testID="rank"
          variant="figureSmall"
          color={rank === 1 ? 'ink' : 'textSecond'}
          align="center"
          allowFontScaling={false}
          style={[styles.rank, rank === 1 && styles.leader]}
        >
          {rank}
        </Text>
        <Stack fill>
          <Text
            variant="nameSmall"
            numberOfLines={2}
            testID="name"
            style={
              name.length < lettersWithin(nameWidth) - 2
                ? styles.name
                : styles.longName
            }
          >
            {name}
          </Text>
          {remark && (
            <Text variant="time" color="textSecond" numberOfLines={1}>
              {remark}
            </Text>
          )}
        </Stack>
      </View>
      {measures.map(measure => (
        <Cell
          key={measure}
          measure={measure}
          text={figureText(player, measure)}
          isSorted={measure === sortedBy}
        />
      ))}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  rank: {
    width: 20,
    fontSize: 15,
    borderRadius: radius.tag,
  },
  leader: { backgroundColor: colors.signal },
  name: { fontSize: 14, lineHeight: 18 },
  longName: { fontFamily: fonts.condensedBold, fontSize: 15, lineHeight: 18 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  cell: { flex: 1, alignSelf: 'center' },
  figure: { fontSize: 17, lineHeight: 22 },
  longFigure: { fontSize: 15 },
}));
