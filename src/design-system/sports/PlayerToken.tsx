import memoize from 'lodash/memoize';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { makeStyles, solidShadow } from '../themes/theme';
import { lightColors } from '../tokens/colors';
import { radius, size, space } from '../tokens/measures';
import { fonts, typography } from '../tokens/typography';
import { ShirtMarks, type CardColour, type Deeds, type Shirt } from './marks';

type Props = Deeds & {
  shirt: Shirt;
  /** The type grows with it. */
  height: number;
  inGoal?: boolean;
  card?: CardColour;
  greyed?: boolean;
  /** A figure in bold, at the start of the line under the name. */
  lead?: ReactNode;
  /** The line under the name. */
  children?: ReactNode;
};

const NUMBER_WIDTH = '26%';

const sized = (fontSize: number) => ({ fontSize, lineHeight: fontSize * 1.2 });

const typeFor = memoize((height: number) => {
  const line = {
    marginLeft: NUMBER_WIDTH,
    paddingLeft: height * 0.2 - 5,
  } as const;
  return StyleSheet.create({
    number: {
      ...typography.figure,
      fontSize: height * 0.52,
      lineHeight: height - 2 * size.frame,
    },
    name: {
      ...typography.name,
      ...line,
      ...sized(height * 0.22 + 4),
      color: lightColors.ink,
    },
    detail: {
      ...typography.time,
      ...line,
      ...sized(Math.floor(height * 0.28)),
      color: lightColors.inkSecond,
    },
  });
});

const FITTED = { allowFontScaling: false, numberOfLines: 1 };

/** A player on the court. It fills its slot, and keeps its paper colour in both themes. */
export function PlayerToken({
  shirt,
  height,
  inGoal,
  card,
  greyed,
  lead,
  children,
  ...deeds
}: Props) {
  const styles = useStyles();
  const type = typeFor(height);
  return (
    <View style={[styles.token, greyed && styles.greyed]}>
      <Text
        {...FITTED}
        style={[
          type.number,
          styles.number,
          inGoal && styles.keeper,
          shirt.isGuest && styles.guest,
          greyed && styles.greyedNumber,
        ]}
      >
        {shirt.number ?? '–'}
      </Text>
      <Text {...FITTED} style={type.name}>
        {shirt.shortName}
      </Text>
      <Text {...FITTED} style={type.detail}>
        {lead ? <Text style={styles.lead}>{lead}</Text> : null}
        {children}
      </Text>
      <ShirtMarks {...deeds} shirt={shirt} card={card} />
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
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    borderWidth: size.frame,
    borderColor: colors.ink,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  number: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: NUMBER_WIDTH,
    textAlign: 'center',
    color: colors.white,
    borderTopLeftRadius: 2,
    borderBottomLeftRadius: 2,
    backgroundColor: colors.ink,
  },
  keeper: { backgroundColor: colors.keeper },
  guest: { backgroundColor: colors.guest },
  greyed: { borderStyle: 'dashed', backgroundColor: lightColors.hairline },
  greyedNumber: { backgroundColor: colors.draw },
  lead: { fontFamily: fonts.condensedBold, color: colors.ink },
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
