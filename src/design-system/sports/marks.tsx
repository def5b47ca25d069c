import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import type { Position } from '../../domain/team';
import { wordsFor } from '../../i18n/phrases';
import { Tag } from '../components/Tag';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { makeStyles } from '../themes/theme';
import type { ColorRole } from '../tokens/colors';
import { radius } from '../tokens/measures';

type Sized = { small?: boolean };

export const GuestTag = ({ small }: Sized) => (
  <Tag small={small} label={t`Guest`} fill="guest" color="white" />
);

export const CaptainTag = ({ small }: Sized) => (
  <Tag
    small={small}
    label={t({ message: 'C', context: 'captain' })}
    fill="text"
    color="page"
  />
);

const POSITION_TINTS: Record<Position, { color: ColorRole; fill: ColorRole }> =
  {
    GK: { color: 'violet', fill: 'violetTint' },
    DEF: { color: 'blue', fill: 'blueTint' },
    WING: { color: 'action', fill: 'actionTint' },
    PIV: { color: 'red', fill: 'redTint' },
  };

export const positionCode = wordsFor<Position>({
  GK: msg({ message: 'GK', context: 'goalkeeper' }),
  DEF: msg({ message: 'DEF', context: 'defender' }),
  WING: msg({ message: 'WING', context: 'winger' }),
  PIV: msg({ message: 'PIV', context: 'pivot' }),
});

export const PositionTag = ({ position }: { position: Position }) => (
  <Tag label={positionCode(position)} large {...POSITION_TINTS[position]} />
);

export type CardColour = 'yellow' | 'red';

/** A referee's card. Whatever holds it carries the words. */
export function CardMark({ card, small }: Sized & { card: CardColour }) {
  const cards = useCardStyles();
  return <View style={[cards.card, cards[card], small && cards.small]} />;
}

/** What a token shows of a player. */
export type Shirt = {
  number?: number;
  shortName: string;
  isGuest: boolean;
  captain: boolean;
};

/** A player's counts in the match, where there is room to show them. */
export type Deeds = { goals?: number; fouls?: number };

function Count({ of, count }: { of: 'goal' | 'foul'; count: number }) {
  const counts = useCountStyles();
  const ink = of === 'goal' ? 'white' : 'ink';
  return (
    <View testID={`${of}-count`} style={[counts.count, counts[of]]}>
      <Icon name={of} size={13} color={ink} />
      <Text
        variant="tag"
        color={ink}
        allowFontScaling={false}
        style={counts.figure}
      >
        {count}
      </Text>
    </View>
  );
}

/** Goals, fouls, guest, captain and card, pinned to a token's top edge. */
export function ShirtMarks({
  shirt,
  card,
  goals,
  fouls,
  small,
}: Deeds &
  Sized & {
    shirt: Shirt;
    card?: CardColour;
  }) {
  if (!shirt.isGuest && !shirt.captain && !card && !goals && !fouls) {
    return null;
  }
  return (
    <View style={[styles.marks, small && styles.raised]}>
      {goals ? <Count of="goal" count={goals} /> : null}
      {fouls ? <Count of="foul" count={fouls} /> : null}
      {shirt.isGuest && <GuestTag small={small} />}
      {shirt.captain && <CaptainTag small={small} />}
      {card && <CardMark card={card} small={small} />}
    </View>
  );
}

const useCountStyles = makeStyles(colors => ({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: radius.tag,
  },
  goal: { backgroundColor: colors.win },
  foul: { backgroundColor: colors.paper },
  figure: { fontSize: 14, letterSpacing: 0 },
}));

const useCardStyles = makeStyles(colors => ({
  card: {
    width: 12,
    height: 16,
    borderWidth: 1,
    borderColor: colors.ink,
    borderRadius: 2,
  },
  small: { width: 10, height: 13 },
  yellow: { backgroundColor: colors.signal },
  red: { backgroundColor: colors.redCard },
}));

const styles = StyleSheet.create({
  marks: {
    position: 'absolute',
    top: -9,
    right: 3,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    pointerEvents: 'none',
  },
  // Clear of a seat's minutes.
  raised: { top: -11, right: 1 },
});
