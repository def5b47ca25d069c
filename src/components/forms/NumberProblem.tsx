import { t } from '@lingui/core/macro';
import { Chip, FieldError, Row, Stack } from '../../design-system';
import type { Reason, Refusal } from '../../engine/outcome';
import { refusalText } from '../../presenters/refusals';

export type NumberRefusal = Refusal<Extract<Reason, { holder: unknown }>>;

type Props = {
  /** The field's own error, which comes before a clash. */
  error?: string;
  clash?: NumberRefusal;
  onUse: (freeNumber: string) => void;
};

/** What is wrong with a shirt number, under its field, with a free one to take. */
export function NumberProblem({ error, clash, onUse }: Props) {
  const freeNumber = clash?.reason.freeNumber;
  if (!error && !clash) {
    return null;
  }
  return (
    <Row gap="sm">
      <Stack fill>
        <FieldError message={error ?? (clash && refusalText(clash))} />
      </Stack>
      {freeNumber ? (
        <Chip
          label={t`Use ${freeNumber}`}
          onPress={() => onUse(String(freeNumber))}
        />
      ) : null}
    </Row>
  );
}
