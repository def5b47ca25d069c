import range from 'lodash/range';
import { View } from 'react-native';
import {
  Icon,
  IconButton,
  inkFrame,
  ListRow,
  makeStyles,
  Picker,
  radius,
  Row,
  size,
  Text,
} from '../../design-system';

type Props = {
  label: string;
  detail?: string;
  /** The spoken names of its two buttons. */
  decrease: string;
  increase: string;
  value: number;
  limits: readonly [number, number];
  onChange: (value: number) => void;
};

/** A row of a ListCard that counts up and down. Its figure opens a picker, for a long way to go. */
export function Stepper({
  label,
  detail,
  decrease,
  increase,
  value,
  limits,
  onChange,
}: Props) {
  const styles = useStyles();
  const [min, max] = limits;
  const options = range(min, max + 1)
    .map(String)
    .map(text => ({ value: text, label: text }));
  const step = (stepLabel: string, to: number) => ({
    label: stepLabel,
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
          <IconButton icon="subtract" {...step(decrease, value - 1)} />
          <Picker
            label={label}
            options={options}
            value={String(value)}
            onChange={text => onChange(Number(text))}
          >
            <View style={styles.figure}>
              <Text variant="figure">{value}</Text>
              <Icon name="expand" size={14} color="textSecond" />
            </View>
          </Picker>
          <IconButton icon="add" {...step(increase, value + 1)} />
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
  figure: {
    width: 56,
    height: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
