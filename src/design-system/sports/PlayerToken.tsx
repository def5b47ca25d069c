import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { makeStyles, solidShadow } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';
import { ShirtMarks, type CardColour, type Shirt } from './marks';

type Props = {
  shirt: Shirt;
  /** The type grows with it. */
  height: number;
  inGoal?: boolean;
  card?: CardColour;
  /** The line under the name. */
  children?: ReactNode;
};

const sized = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.2 });

const typeFor = memoize((height: number) =>
  StyleSheet.create({
    number: sized(height * 0.52),
    name: sized(height * 0.22 + 4),
    detail: sized(Math.floor(height * 0.28)),
    indent: { paddingLeft: height * 0.2 - 5 },
  }),
);

/** A player on the court. It fills its slot, and keeps its paper colour in both themes. */
export function PlayerToken({ shirt, height, inGoal, card, children }: Props) {
  const styles = useStyles();
  const type = typeFor(height);
  return (
    <View style={styles.token}>
      <View
        style={[
          styles.number,
          inGoal && styles.keeper,
          shirt.isGuest && styles.guest,
        ]}
      >
        <Text
          variant="figure"
          color="white"
          allowFontScaling={false}
          style={type.number}
        >
          {shirt.number ?? '–'}
        </Text>
      </View>
      <View style={[styles.words, type.indent]}>
        <Text
          variant="name"
          color="ink"
          numberOfLines={1}
          allowFontScaling={false}
          style={type.name}
        >
          {shirt.shortName}
        </Text>
        <Text
          variant="time"
          color="inkSecond"
          numberOfLines={1}
          allowFontScaling={false}
          style={type.detail}
        >
          {children}
        </Text>
      </View>
      <ShirtMarks shirt={shirt} card={card} />
    </View>
  );
}

/** A slot with nobody in it. */
export function EmptyToken({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.empty}>{children}</View>;
}

const useStyles = makeStyles(colors => ({
  token: {
    ...solidShadow(colors.ink),
    flex: 1,
    flexDirection: 'row',
    borderWidth: size.frame,
    borderColor: colors.ink,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  number: {
    width: '29%',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 2,
    borderBottomLeftRadius: 2,
    backgroundColor: colors.ink,
  },
  keeper: { backgroundColor: colors.keeper },
  guest: { backgroundColor: colors.guest },
  words: { flex: 1, justifyContent: 'center' },
  empty: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: size.frame,
    borderStyle: 'dashed',
    borderColor: colors.white,
    borderRadius: radius.control,
    backgroundColor: colors.courtArea,
  },
}));
