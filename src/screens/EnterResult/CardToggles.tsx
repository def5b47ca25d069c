import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import {
  CardMark,
  Icon,
  inkFrame,
  makeStyles,
  radius,
  Row,
  size,
  Touchable,
} from '../../design-system';
import {
  CARDS,
  hasCard,
  type Card,
  type Credits,
} from '../../engine/results/scoresheet';

type Props = { name: string; credits: Credits; onToggle: (card: Card) => void };

export function CardToggles({ name, credits, onToggle }: Props) {
  const styles = useStyles();
  const labels = {
    yellow: t`Yellow card for ${name}`,
    secondYellow: t`Second yellow card for ${name}`,
    red: t`Red card for ${name}`,
  };
  return (
    <Row gap="xs">
      {CARDS.map(card => {
        const isShown = hasCard(credits, card);
        return (
          <Touchable
            key={card}
            role="checkbox"
            label={labels[card]}
            aria-checked={isShown}
            onPress={() => onToggle(card)}
            style={[styles.key, isShown && styles.shown]}
          >
            <Row style={[styles.cards, !isShown && styles.faint]}>
              <CardMark card={card === 'red' ? 'red' : 'yellow'} />
              {card === 'secondYellow' && <CardMark card="yellow" />}
            </Row>
            {isShown && (
              <View style={styles.tick}>
                <Icon name="check" size={12} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  key: {
    ...inkFrame(colors),
    width: size.touch,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  shown: { borderColor: colors.frame, backgroundColor: colors.actionTint },
  cards: { gap: 2 },
  faint: { opacity: 0.45 },
  tick: { position: 'absolute', top: 1, right: 1 },
}));
