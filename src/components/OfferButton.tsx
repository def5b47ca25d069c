import { View } from 'react-native';
import {
  makeStyles,
  radius,
  size,
  space,
  Text,
  Touchable,
} from '../design-system';

/** Something that one tap would put right. */
export type Offer = {
  /** What the tap does, in two or three words. */
  label: string;
  /** How things stand now. Without it, the label may take two lines. */
  note?: string;
  /** The same in a sentence, for a list or a screen reader. */
  hint: string;
  isWarning?: boolean;
  take: () => void;
};

export function OfferButton({ label, note, hint, isWarning, take }: Offer) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      onPress={take}
      style={styles.target}
    >
      <View style={[styles.chip, isWarning && styles.warning]}>
        {note ? (
          <Text
            variant="time"
            color="textSecond"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.note}
          >
            {note}
          </Text>
        ) : null}
        <Text
          variant="figureSmall"
          color={isWarning ? 'red' : 'action'}
          numberOfLines={note ? 1 : 2}
          maxFontSizeMultiplier={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  target: {
    minWidth: 52,
    maxWidth: 104,
    height: size.touch,
    justifyContent: 'center',
  },
  chip: {
    height: size.touch - space.sm,
    justifyContent: 'center',
    paddingHorizontal: space.xs + 2,
    borderWidth: 1.5,
    borderColor: colors.action,
    borderRadius: radius.control,
    backgroundColor: colors.actionTint,
  },
  warning: { borderColor: colors.red, backgroundColor: colors.redTint },
  label: { fontSize: 15, lineHeight: 16, textAlign: 'center' },
  note: { fontSize: 12, lineHeight: 14, textAlign: 'center' },
}));
