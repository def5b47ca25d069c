import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { size } from '../tokens/measures';
import { Picker } from './Picker';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { suggestions?: string[] };

/** A text field whose earlier entries can be picked instead of typed. */
export function ComboField({ suggestions = [], ...field }: Props) {
  const picker = suggestions.length > 0 && (
    <Picker
      label={`Choose ${field.label.toLowerCase()}`}
      blank="Choose…"
      options={suggestions.map(text => ({ value: text, label: text }))}
      value={suggestions.find(text => text === field.value)}
      onChange={text => field.onChangeText?.(text ?? '')}
    >
      <View style={styles.button}>
        <Icon name="expand" size={18} />
      </View>
    </Picker>
  );
  return <TextField {...field} accessory={picker} />;
}

const styles = StyleSheet.create({
  button: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
