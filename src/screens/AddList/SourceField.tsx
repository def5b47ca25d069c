import { t } from '@lingui/core/macro';
import { Keyboard } from 'react-native';
import {
  Button,
  FieldError,
  Icon,
  IconButton,
  ListCard,
  ListRow,
  PickerField,
  Text,
  TextField,
} from '../../design-system';
import type { ListSource } from './useListSource';

/** More than a keyboard enters at once. */
const PASTED_LETTERS = 24;

type Props = { source: ListSource; error?: string; height: number };

export function SourceField({ source, error, height }: Props) {
  const { text, file } = source;
  if (file) {
    return (
      <>
        <ListCard>
          <ListRow
            title={file.name}
            leading={<Icon name="table" />}
            trailing={
              <IconButton
                icon="close"
                label={t`Remove file`}
                onPress={source.removeFile}
              />
            }
          />
        </ListCard>
        {file.sheets.length > 1 && (
          <PickerField
            label={t({ message: 'Sheet', context: 'of a workbook' })}
            options={file.sheets.map(({ name }) => ({
              value: name,
              label: name,
            }))}
            value={source.sheet?.name}
            onChange={source.chooseSheet}
          />
        )}
        <FieldError message={error} />
      </>
    );
  }
  return (
    <>
      <TextField
        label={t`List`}
        placeholder={t`Paste a message, or cells from a spreadsheet`}
        multiline
        height={height}
        autoCapitalize="words"
        value={text}
        error={error}
        onChangeText={changed => {
          source.type(changed);
          // After a paste the preview needs the room.
          if (changed.length - text.length > PASTED_LETTERS) {
            Keyboard.dismiss();
          }
        }}
      />
      {!text && (
        <>
          <Button
            label={t`Pick a CSV or Excel file`}
            icon="pickFile"
            onPress={source.pickFile}
          />
          <Text variant="caption" color="textSecond">
            {t`Names are enough. Shirt numbers, positions, feet, birth dates and the captain are read too, and you check them before anyone is added.`}
          </Text>
        </>
      )}
    </>
  );
}
