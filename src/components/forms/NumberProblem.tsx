import { Chip, FieldError, Row, Stack } from '../../design-system';
import type { Refusal } from '../../engine/outcome';

type Props = {
  /** The field's own error, which comes before a clash. */
  error?: string;
  clash?: Refusal;
  onUse: (freeNumber: string) => void;
};

/** What is wrong with a shirt number, under its field, with a free one to take. */
export function NumberProblem({ error, clash, onUse }: Props) {
  const freeNumber = clash?.clash?.freeNumber;
  if (!error && !clash) {
    return null;
  }
  return (
    <Row gap="sm">
      <Stack fill>
        <FieldError message={error ?? clash?.message} />
      </Stack>
      {freeNumber ? (
        <Chip
          label={`Use ${freeNumber}`}
          onPress={() => onUse(String(freeNumber))}
        />
      ) : null}
    </Row>
  );
}
