import { t } from '@lingui/core/macro';
import { Button, FormModal } from '../../design-system';
import type { Match } from '../../domain/match';
import { editDetails } from '../../engine/match/commands/setup';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { runOnMatch } from '../../store/matches';
import { dropMistypedOpponent } from '../../store/opponents';
import { DetailsFields, OpponentField } from './DetailsFields';
import { useDetailsForm } from './detailsForm';

type Props = { match: Match; onClose: () => void };

/** Edits the details of a match that has kicked off. */
export function EditDetailsModal({ match, onClose }: Props) {
  const details = useDetailsForm(match);
  const save = details.form.handleSubmit(typed => {
    const outcome = runOnMatch(match.id, editDetails(details.settle(typed)));
    if (acceptedOrTold(outcome)) {
      dropMistypedOpponent(match, outcome.value.match);
      onClose();
    }
  });
  return (
    <FormModal
      title={t`Edit details`}
      isDirty={details.form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t`Save`} tone="primary" onPress={save} />}
    >
      <OpponentField details={details} />
      <DetailsFields details={details} />
    </FormModal>
  );
}
