import { t } from '@lingui/core/macro';
import { Button, EmptyState } from '../design-system';
import { noAnswerText } from '../presenters/storage';

type Props = { title: string; onRetry: () => void };

/** Takes the place of a list that could not be read, which would otherwise look empty. */
export function CouldNotRead({ title, onRetry }: Props) {
  return (
    <EmptyState title={title} message={noAnswerText()}>
      <Button
        label={t`Try again`}
        tone="primary"
        icon="reopen"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
