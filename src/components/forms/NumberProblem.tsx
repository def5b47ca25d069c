import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import { Chip, FieldError, Icon, Row, Stack, Text } from '../../design-system';
import type { Reason, Refusal } from '../../engine/outcome';
import { refusalText } from '../../presenters/refusals';

export type NumberRefusal = Refusal<Extract<Reason, { holder: unknown }>>;

/** An offer to give the holder the number that is being given up. */
export type NumberSwap = {
  givenUp: number;
  /** The number that the swap has been agreed for. */
  agreedFor?: number;
  onAgree: (number: number) => void;
};

type Props = {
  /** The field's own error, which comes before a clash. */
  error?: string;
  clash?: NumberRefusal;
  onUse: (freeNumber: string) => void;
  swap?: NumberSwap;
};

/** What is wrong with a shirt number, under its field, with a free one to take. */
export function NumberProblem({ error, clash, onUse, swap }: Props) {
  const freeNumber = clash?.reason.freeNumber;
  if (!error && !clash) {
    return null;
  }
  if (clash && swap?.agreedFor === clash.reason.number) {
    const { name } = clash.reason.holder;
    const { givenUp } = swap;
    return (
      <Row gap="sm" aria-live="polite">
        <Icon name="swap" size={18} color="action" />
        <Text variant="label">{t`${name} will wear ${givenUp}.`}</Text>
      </Row>
    );
  }
  return (
    <Row gap="sm" wrap>
      <Stack fill={!swap} style={swap && styles.ownLine}>
        <FieldError message={error ?? (clash && refusalText(clash))} />
      </Stack>
      {clash && swap && (
        <Chip
          label={t`Swap numbers`}
          icon="swap"
          onPress={() => swap.onAgree(clash.reason.number)}
        />
      )}
      {freeNumber ? (
        <Chip
          label={t`Use ${freeNumber}`}
          onPress={() => onUse(String(freeNumber))}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({ ownLine: { width: '100%' } });
