import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { makeStyles } from '../themes/theme';
import { radius, size } from '../tokens/measures';

type Props = {
  label: string;
  text: string;
  isChosen: boolean;
  /** Today, in a calendar. */
  isRinged?: boolean;
  isFaint?: boolean;
  onPress: () => void;
};

/** One day, hour or minute in a grid. */
export function Cell({ text, isChosen, isRinged, isFaint, ...touch }: Props) {
  const styles = useStyles();
  const ink = isFaint ? 'textSecond' : 'text';
  return (
    <Touchable
      {...touch}
      role="radio"
      aria-checked={isChosen}
      style={[
        styles.cell,
        isRinged && styles.ringed,
        isChosen && styles.chosen,
      ]}
    >
      <Text
        variant={isFaint ? 'time' : 'figure'}
        color={isChosen ? 'ink' : ink}
        maxFontSizeMultiplier={1.15}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  cell: {
    flex: 1,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: size.frame,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  ringed: { borderColor: colors.frame, backgroundColor: colors.card },
  chosen: { borderColor: colors.ink, backgroundColor: colors.signal },
}));
