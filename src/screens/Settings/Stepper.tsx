import {
  IconButton,
  inkFrame,
  ListRow,
  makeStyles,
  radius,
  Row,
  Text,
} from '../../design-system';

type Props = {
  label: string;
  detail?: string;
  value: number;
  range: readonly [number, number];
  onChange: (value: number) => void;
};

/** A row of a ListCard that counts up and down within a range. */
export function Stepper({ label, detail, value, range, onChange }: Props) {
  const styles = useStyles();
  const [min, max] = range;
  const step = (verb: string, to: number) => ({
    label: `${verb} ${label.toLowerCase()}`,
    disabled: to < min || to > max,
    repeatable: true,
    onPress: () => onChange(to),
    style: styles.step,
  });
  return (
    <ListRow
      title={label}
      detail={detail}
      trailing={
        <Row style={styles.frame}>
          <IconButton icon="subtract" {...step('Decrease', value - 1)} />
          <Text
            variant="figure"
            align="center"
            aria-live="polite"
            style={styles.value}
          >
            {value}
          </Text>
          <IconButton icon="add" {...step('Increase', value + 1)} />
        </Row>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  frame: {
    ...inkFrame(colors),
    marginVertical: 2,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  step: { backgroundColor: colors.inset },
  value: { width: 40 },
}));
