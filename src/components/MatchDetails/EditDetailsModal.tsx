import { t } from '@lingui/core/macro';
import { FormProvider } from 'react-hook-form';
import { Button, FormModal } from '../../design-system';
import type { Match } from '../../domain/match';
import type { RunCommand } from '../../engine/match/commands/command';
import { editDetails } from '../../engine/match/commands/setup';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { useRun } from '../../store/matchHooks';
import { dropMistypedOpponent } from '../../store/opponents';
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
  const runAndStore = useRun(match.id);
  const details = useDetailsForm(match);
  const save = details.form.handleSubmit(typed => {
    const outcome = (run ?? runAndStore)(editDetails(details.settle(typed)));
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
      <FormProvider {...details.form}>
        <NotesField />
      </FormProvider>
    </FormModal>
  );
}
