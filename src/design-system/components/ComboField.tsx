import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { Chevron } from '../primitives/Chevron';
import { size } from '../tokens/measures';
import { Picker } from './Picker';
import { TextField, type TextFieldProps } from './TextField';

/** Earlier entries, and the name of the picker that offers them. */
export type Suggestions = { label: string; texts: string[] };

type Props = TextFieldProps & { suggestions?: Suggestions };

/** A text field whose earlier entries can be picked instead of typed. */
export function ComboField({ suggestions, ...field }: Props) {
  const picker = suggestions && suggestions.texts.length > 0 && (
    <Picker
      label={suggestions.label}
      blank={t`Choose…`}
      options={suggestions.texts.map(text => ({ value: text, label: text }))}
      value={suggestions.texts.find(text => text === field.value)}
      onChange={text => field.onChangeText?.(text ?? '')}
    >
      <View style={styles.button}>
        <Chevron points="down" />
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
