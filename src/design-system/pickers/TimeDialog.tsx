import { t } from '@lingui/core/macro';
import { set } from 'date-fns/set';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { space } from '../tokens/measures';
import { Cell } from './Cell';
import { PickerDialog } from './PickerDialog';
import { useEntry, type PickerProps } from './useEntry';

const COLUMNS = 6;

type GridProps = {
  label: string;
  numbers: number[];
  chosen: number | false;
  onChoose: (number: number) => void;
};

function NumberGrid({ label, numbers, chosen, onChoose }: GridProps) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="eyebrow" color="textSecond" style={styles.label}>
        {label}
      </Text>
      {chunk(numbers, COLUMNS).map(row => (
        <Row key={row[0]}>
          {row.map(number => {
            const digits = `${number}`.padStart(2, '0');
            return (
              <Cell
                key={number}
                label={digits}
                text={digits}
                isChosen={number === chosen}
                onPress={() => onChoose(number)}
              />
            );
          })}
        </Row>
      ))}
    </View>
  );
}

/** Changes the time of `value` and keeps its day. */
export function TimeDialog(props: PickerProps) {
  const entry = useEntry('time', props);
  const { date, isReadable } = entry;
  return (
    <PickerDialog label={props.label} entry={entry}>
      <NumberGrid
        label={t({ message: 'Hour', context: 'time of day' })}
        numbers={range(24)}
        chosen={isReadable && date.getHours()}
        onChoose={hours => entry.show(set(date, { hours }))}
      />
      <NumberGrid
        label={t({ message: 'Minute', context: 'time of day' })}
        numbers={range(0, 60, 5)}
        chosen={isReadable && date.getMinutes()}
        onChoose={minutes => entry.show(set(date, { minutes }))}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({ label: { marginLeft: space.sm } });
