import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import type { Size } from '../primitives/useSize';
import { makeStyles } from '../themes/theme';
import { radius, size } from '../tokens/measures';
import { ShirtMarks, type CardColour, type Deeds, type Shirt } from './marks';

type Props = TouchableProps &
  Deeds & {
    shirt: Shirt;
    /** A red also greys the tile. */
    card?: CardColour;
    greyed?: boolean;
    chosen?: boolean;
    /** Its place among several that are chosen, from 1. */
    turn?: number;
    /** Has played least. */
    owed?: boolean;
    /** Its cell's size, if that is fixed. The type follows it. */
    cell?: Size;
    /** Whole minutes played, beside the number. */
    minutes?: number;
    /** A line under the name. */
    foot?: ReactNode;
    /** A word beside the number. */
    children?: ReactNode;
  };

const sized = (fontSize: number, lineHeight = fontSize) => ({
  fontSize,
  lineHeight,
});

const typeOf = (number: number, name: number, foot: number) =>
  StyleSheet.create({
    number: { ...sized(number), flexGrow: 1 },
    minutes: sized(Math.round(number * 0.5) + 7, number),
    name: sized(name, Math.round(name * 1.5) - 5),
    foot: sized(foot, foot + 1),
  });

const TYPE = {
  tight: typeOf(16, 12, 11),
  threeLines: typeOf(20, 13, 13),
  twoLines: typeOf(22, 13, 13),
  roomy: typeOf(26, 16, 15),
};

const ROOMY_HEIGHT = 60;
/** The least that holds three lines, with the number clear of the minutes. */
const USUAL_CELL = { width: 55, height: 52 };

function typeFor({ width, height }: Size, hasFoot: boolean) {
  if (width < USUAL_CELL.width || (hasFoot && height < USUAL_CELL.height)) {
    return TYPE.tight;
  }
  if (height >= ROOMY_HEIGHT) {
    return TYPE.roomy;
  }
  return hasFoot ? TYPE.threeLines : TYPE.twoLines;
}

/** A player on the bench or in a prompt's grid. It fills its cell. */
export function BenchTile({
  shirt,
  card,
  goals,
  fouls,
  greyed,
  chosen,
  turn,
  owed,
  cell = USUAL_CELL,
  minutes,
  foot,
  children,
  style,
  ...touch
}: Props) {
  const styles = useStyles();
  const type = typeFor(cell, Boolean(foot));
  const isRoomy = type === TYPE.roomy;
  const isOut = greyed || card === 'red';
  const second = chosen ? 'ink' : 'textSecond';
  const ink = chosen || isOut ? second : 'text';
  const minutesInk = owed && !chosen ? 'action' : ink;
  return (
    <Touchable
      {...touch}
      style={[
        styles.tile,
        isRoomy && styles.roomy,
        owed && styles.owed,
        shirt.isGuest && styles.guest,
        isOut && styles.out,
        chosen && styles.chosen,
        style,
      ]}
    >
      <View style={styles.figures}>
        <Text
          variant="figure"
          color={ink}
          allowFontScaling={false}
          style={type.number}
        >
          {shirt.number ?? '–'}
        </Text>
        {owed && (
          <Icon name="up" size={type.foot.fontSize} color={minutesInk} />
        )}
        {minutes !== undefined && (
          <Text
            variant="time"
            color={minutesInk}
            testID="played"
            allowFontScaling={false}
            style={type.minutes}
          >
            {minutes}′
          </Text>
        )}
        {children ? (
          <Text
            variant="time"
            color={second}
            allowFontScaling={false}
            style={type.foot}
          >
            {children}
          </Text>
        ) : null}
      </View>
      <Text
        variant="nameSmall"
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={foot ? 1 : 1.15}
        style={type.name}
      >
        {shirt.shortName}
      </Text>
      {foot ? (
        <Text
          variant="time"
          color={second}
          numberOfLines={1}
          allowFontScaling={false}
          style={type.foot}
        >
          {foot}
        </Text>
      ) : null}
      {turn ? (
        <Text
          testID="turn"
          variant="tag"
          color="white"
          align="center"
          allowFontScaling={false}
          style={styles.turn}
        >
          {turn}
        </Text>
      ) : null}
      <ShirtMarks
        shirt={shirt}
        card={card}
        goals={goals}
        fouls={fouls}
        small={!isRoomy}
      />
    </Touchable>
  );
}

type SeatProps = TouchableProps & { icon: IconName; text?: string };

/** An open seat, which adds someone or leads to the others. */
export function OpenSeat({ icon, text, style, ...touch }: SeatProps) {
  const styles = useStyles();
  return (
    <Touchable {...touch} style={[styles.tile, styles.open, style]}>
      <Icon name={icon} size={text ? 18 : 24} color="action" />
      {text ? (
        <Text
          variant="nameSmall"
          color="action"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
        >
          {text}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  tile: {
    flexGrow: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderColor: colors.frame,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    userSelect: 'none',
  },
  // The tag stands between two rows, and the frame says whose it is.
  guest: { borderColor: colors.guest },
  turn: {
    position: 'absolute',
    right: -4,
    bottom: -6,
    width: 16,
    lineHeight: 16,
    letterSpacing: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
    overflow: 'hidden',
  },
  owed: { backgroundColor: colors.actionTint, borderColor: colors.action },
  out: { backgroundColor: colors.inset, borderColor: colors.hairline },
  chosen: { backgroundColor: colors.signal, borderColor: colors.ink },
  open: {
    alignItems: 'center',
    paddingHorizontal: 0,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  roomy: { paddingHorizontal: 10 },
  figures: { flexDirection: 'row', alignItems: 'center' },
}));
