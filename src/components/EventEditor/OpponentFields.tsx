import { t } from '@lingui/core/macro';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { PickerField, Row, TextField } from '../../design-system';
import { isGoal, type EventType } from '../../domain/eventKinds';
import type { MatchRecord } from '../../domain/match';
import { opponentKey } from '../../engine/match/events';
import { knownOpponents } from '../../engine/match/queries/opponents';
import { opponentInText } from '../../presenters/people';
import { useSquad } from '../../store/teams';
import type { ParsedEvent, TypedEvent } from './eventForm';

type Props = {
  record: MatchRecord;
  control: Control<TypedEvent, unknown, ParsedEvent>;
  type: EventType;
};

/** One of their players: a number, or one of those stored. Each field follows the other. */
export function OpponentFields({ record, control, type }: Props) {
  const squad = useSquad(record.match.opponentId);
  const named = knownOpponents(record, squad)
    .filter(({ oppName }) => oppName)
    .map(opponent => ({
      value: opponentKey(opponent)!,
      label: opponentInText(opponent)!,
      name: opponent.oppName,
      number: String(opponent.oppNumber ?? ''),
    }));
  const { field: name } = useController({ control, name: 'oppName' });
  const { field: number, fieldState } = useController({
    control,
    name: 'oppNumber',
  });
  const namesakes = named.filter(each => each.name === name.value);
  const chosen =
    namesakes.find(each => each.number === number.value) ?? namesakes[0];

  function choose(value?: string) {
    const opponent = named.find(each => each.value === value);
    name.onChange(opponent?.name ?? null);
    number.onChange(opponent?.number ?? '');
  }
  function typeNumber(text: string) {
    const wearer = named.find(each => text && each.number === text);
    number.onChange(text);
    if (wearer || chosen?.number) {
      name.onChange(wearer?.name ?? null);
    }
  }

  return (
    <Row gap="sm" align="top">
      {named.length > 0 && (
        <PickerField
          label={isGoal({ type }) ? t`Scorer` : t`Player`}
          blank={t`Unknown`}
          options={named}
          value={chosen?.value}
          onChange={choose}
          style={styles.player}
        />
      )}
      <TextField
        ref={number.ref}
        label={t`Number`}
        placeholder={t`Optional`}
        inputMode="numeric"
        selectTextOnFocus
        value={number.value}
        error={fieldState.error?.message}
        onChangeText={typeNumber}
        style={styles.number}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ player: { flex: 2 }, number: { flex: 1 } });
