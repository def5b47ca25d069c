import { t } from '@lingui/core/macro';
import { FormProvider } from 'react-hook-form';
import { Button, FormModal } from '../../design-system';
import type { Match } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { editDetails } from '../../engine/match/commands/setup';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { runOnMatch } from '../../store/matches';
import { keepOpponent } from '../../store/opponents';
import { NotesField } from '../forms/NotesField';
import { DetailsFields, OpponentField } from './DetailsFields';
import { useDetailsForm } from './detailsForm';

type Props = {
  match: Match;
  /** For a match whose changes are not stored at once. */
  run?: RunCommand;
  onClose: () => void;
};

/** Edits the details of a match that has kicked off. */
export function EditDetailsModal({ match, run, onClose }: Props) {
  const runAndStore: RunCommand = command => {
    const outcome = runOnMatch(match.id, command);
    if (outcome.ok) {
      keepOpponent(outcome.value.match, match);
    }
    return outcome;
  };
  const details = useDetailsForm(match);
  const save = details.form.handleSubmit(typed => {
    const outcome = (run ?? runAndStore)(editDetails(details.settle(typed)));
    if (acceptedOrTold(outcome)) {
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
      <FormProvider {...details.form}>
        <NotesField />
      </FormProvider>
    </FormModal>
  );
}
