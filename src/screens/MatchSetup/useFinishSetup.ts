import { t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { ask, showToast } from '../../design-system';
import { editDetails, kickOff } from '../../engine/match/commands/setup';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { useLeaveGuard } from '../../flows/useLeaveGuard';
import { TO_MATCHES } from '../../flows/useLeaveMatch';
import { listInWords } from '../../i18n/phrases';
import { availabilityInText } from '../../presenters/teams';
import { saveMatch } from '../../store/matches';
import { useSettings } from '../../store/settings';
import type { useDraft } from './useDraft';

/** The ways out of setup. `onBadDetail` shows a mistake that is out of sight. */
export function useFinishSetup(
  { record, squad, run, isChanged }: ReturnType<typeof useDraft>,
  { form, settle }: DetailsForm,
  onBadDetail: () => void,
) {
  const navigation = useNavigation();
  const release = useLeaveGuard(form.formState.isDirty || isChanged);
  const [vouchedFor] = useState(() => new Set<string>());

  const ifDetailsAreGood = (next: Parameters<typeof form.handleSubmit>[0]) =>
    form.handleSubmit(next, errors => errors.opponent ?? onBadDetail());

  /** Someone may have been injured or suspended since the draft was saved. */
  function confirmAvailability() {
    const doubts = squad
      .filter(
        ({ id, availability }) =>
          availability !== 'available' &&
          !vouchedFor.has(id) &&
          record.players.some(({ playerId }) => playerId === id),
      )
      .map(availabilityInText);
    return (
      doubts.length === 0 ||
      ask({
        title: t`Start anyway?`,
        message: `${listInWords(doubts)}.`,
        confirm: t`Start anyway`,
      })
    );
  }

  const saveDraft = ifDetailsAreGood(typed => {
    const outcome = run(editDetails(settle(typed)));
    if (outcome.ok) {
      saveMatch(outcome.value);
      release();
      navigation.dispatch(TO_MATCHES);
      showToast(t`Draft saved`);
    }
  });

  const start = ifDetailsAreGood(async typed => {
    if (!(await confirmAvailability())) {
      return;
    }
    run(editDetails(settle(typed)));
    const outcome = run(kickOff(squad, useSettings.getState()));
    if (acceptedOrTold(outcome)) {
      saveMatch(outcome.value);
      release();
      navigation.dispatch(
        StackActions.replace('Match', { matchId: record.match.id }),
      );
    }
  });

  return {
    saveDraft,
    start,
    release,
    vouchFor: (playerId: string) => vouchedFor.add(playerId),
  };
}
