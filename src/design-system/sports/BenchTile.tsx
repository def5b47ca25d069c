import type { ReactNode } from 'react';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';
import { makeStyles } from '../themes/theme';
import { radius, size } from '../tokens/measures';
import { ShirtMarks, type CardColour, type Shirt } from './marks';

type Props = TouchableProps & {
  shirt: Shirt;
  /** A red also greys the tile. */
  card?: CardColour;
  greyed?: boolean;
  chosen?: boolean;
  /** Larger type, for a tablet's seats. */
  roomy?: boolean;
  /** A word or a time beside the number. */
  children?: ReactNode;
};

/** A player on the bench or in a prompt's grid. It fills its cell. */
export function BenchTile({
  shirt,
  card,
  greyed,
  chosen,
  roomy,
  children,
  style,
  ...touch
}: Props) {
  const styles = useStyles();
  const isOut = greyed || card === 'red';
  const second = chosen ? 'ink' : 'textSecond';
  const ink = chosen || isOut ? second : 'text';
  return (
    <Touchable
      {...touch}
      style={[
        styles.tile,
        roomy && styles.roomyTile,
        isOut && styles.out,
        chosen && styles.chosen,
        style,
      ]}
    >
      <Text
        variant="figure"
        color={ink}
        allowFontScaling={false}
        style={roomy ? styles.roomyNumber : styles.number}
      >
        {shirt.number ?? '–'}
      </Text>
      {children ? (
        <Text
          variant="time"
          color={second}
          allowFontScaling={false}
          style={[styles.note, roomy && styles.roomyNote]}
        >
          {children}
        </Text>
      ) : null}
      <Text
        variant={roomy ? 'name' : 'nameSmall'}
        color={ink}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {shirt.shortName}
      </Text>
      <ShirtMarks shirt={shirt} card={card} />
    </Touchable>
  );
}

type SeatProps = TouchableProps & { icon: IconName; text: string };

/** An open seat, which adds someone. */
export function OpenSeat({ icon, text, style, ...touch }: SeatProps) {
  const styles = useStyles();
  return (
    <Touchable {...touch} style={[styles.tile, styles.open, style]}>
      <Icon name={icon} size={18} color="action" />
      <Text variant="nameSmall" color="action" maxFontSizeMultiplier={1.15}>
        {text}
      </Text>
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
  out: { backgroundColor: colors.inset, borderColor: colors.hairline },
  chosen: { backgroundColor: colors.signal, borderColor: colors.ink },
  open: {
    alignItems: 'center',
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  number: { fontSize: 22, lineHeight: 23 },
  roomyTile: { paddingHorizontal: 10 },
  roomyNumber: { fontSize: 30, lineHeight: 31 },
  roomyNote: { right: 10, marginBottom: 0, fontSize: 18, lineHeight: 20 },
  note: {
    position: 'absolute',
    right: 4,
    bottom: '50%',
    marginBottom: -2,
    fontSize: 13,
  },
}));
