import {
  IconButton,
  inkFrame,
  makeStyles,
  radius,
  Row,
  Text,
} from '../../design-system';

type Props = {
  value: number;
  /** The spoken names of its two buttons. */
  decrease: string;
  increase: string;
  onSlab?: boolean;
  onStep: (by: number) => void;
};

export function Counter({ value, decrease, increase, onSlab, onStep }: Props) {
  const styles = useStyles();
  const ink = onSlab ? 'onSlab' : 'text';
  const isCounting = !onSlab && value > 0;
  return (
    <Row
      style={[
        styles.frame,
        onSlab && styles.onSlab,
        isCounting && styles.counting,
      ]}
    >
      <IconButton
        icon="subtract"
        label={decrease}
        color={ink}
        disabled={value === 0}
        repeatable
        onPress={() => onStep(-1)}
      />
      <Text
        variant="figure"
        color={onSlab || isCounting ? ink : 'textSecond'}
        align="center"
        aria-live="polite"
        style={styles.figure}
      >
        {value}
      </Text>
      <IconButton
        icon="add"
        label={increase}
        color={ink}
        repeatable
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    ...inkFrame(colors),
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  counting: { borderColor: colors.frame, backgroundColor: colors.actionTint },
  onSlab: { borderColor: colors.onSlabSecond },
  figure: { minWidth: 28 },
}));
