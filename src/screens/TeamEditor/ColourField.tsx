import { t } from '@lingui/core/macro';
import { useController, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import {
  Field,
  Icon,
  inkFrame,
  makeStyles,
  radius,
  Row,
  size,
  Touchable,
  useLayout,
} from '../../design-system';
import type { TypedTeam } from '../../engine/teams/editing';
import { dotted } from '../../i18n/phrases';
import { colourChoices } from '../../presenters/teamIdentity';

export function ColourField() {
  const styles = useStyles();
  const isOneRow = useLayout().width >= size.readable;
  const { field } = useController<TypedTeam, 'colour'>({ name: 'colour' });
  const { defaultValues } = useFormState<TypedTeam>();
  const choices = colourChoices(defaultValues?.colour ?? '');
  const chosen = choices.find(({ hex }) => hex === field.value?.toUpperCase());
  return (
    <Field label={dotted(t`Colour`, chosen?.name)}>
      <Row role="radiogroup" aria-label={t`Colour`} wrap>
        {choices.map(choice => (
          <Touchable
            key={choice.hex}
            role="radio"
            label={choice.name}
            aria-checked={choice === chosen}
            onPress={() => field.onChange(choice.hex)}
            style={[styles.cell, isOneRow && styles.narrowCell]}
          >
            <View style={[styles.diamond, { backgroundColor: choice.hex }]} />
            {choice === chosen && (
              <View style={styles.tick}>
                <Icon name="check" size={14} color="ink" />
              </View>
            )}
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles(colors => ({
  cell: {
    width: '16.66%',
    height: size.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  narrowCell: { width: '8.33%' },
  diamond: {
    ...inkFrame(colors),
    width: 32,
    height: 32,
    borderRadius: radius.control,
    transform: [{ rotate: '45deg' }],
  },
  tick: {
    position: 'absolute',
    padding: 2,
    borderWidth: size.frame,
    borderColor: colors.ink,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
}));
