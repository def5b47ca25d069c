import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import intersectionBy from 'lodash/intersectionBy';
import { useEffect, useState } from 'react';
import type { DetailsForm } from '../../components/MatchDetails/detailsForm';
import { ask } from '../../design-system';
import type { Match, MatchRecord } from '../../domain/match';
import { unfitPlayer } from '../../engine/match/commands/draftSquad';
import {
  editDetails,
  isDatePassed,
  kickOff,
  withTodaysDate,
} from '../../engine/match/commands/setup';
import type { Outcome } from '../../engine/outcome';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { askHowToDelete, deleteAndTell } from '../../flows/deleting';
import { tellOnceSaved } from '../../flows/storageWarnings';
import { useLeaveGuard } from '../../flows/useLeaveGuard';
import { TO_MATCHES, toMatchAlone } from '../../flows/useLeaveMatch';
import { listInWords } from '../../i18n/phrases';
import { formatAsWritten } from '../../presenters/matchFacts';
import { availabilityInText } from '../../presenters/teams';
import { useMatches } from '../../store/matches';
import { forgetTypedOpponents, saveWithOpponent } from '../../store/opponents';
import { useSettings } from '../../store/settings';
import { useClub } from '../../store/teams';
import type { Draft } from './useDraft';

/** The ways out of setup. `onBadDetail` shows a mistake that is out of sight. */
export function useFinishSetup(
  { record, squad, run, isChanged }: Draft,
  { form, settle }: DetailsForm,
  onBadDetail: () => void,
) {
  const navigation = useNavigation();
  const release = useLeaveGuard(form.formState.isDirty || isChanged);
  const club = useClub();
  const [atFirst] = useState(record.players);
  useEffect(() => forgetTypedOpponents, []);

  const ifDetailsAreGood = (next: Parameters<typeof form.handleSubmit>[0]) =>
    form.handleSubmit(next, errors => errors.opponent ?? onBadDetail());

  /** Someone may have been injured since the draft was saved. Later arrivals have been asked about. */
  function confirmAvailability() {
    const doubts = intersectionBy(record.players, atFirst, 'id')
      .flatMap(listed => unfitPlayer(listed, club) ?? [])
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

  /** Whether the match is dated by its kick-off. Undefined if the coach backs out. */
  async function confirmDate(typed: Pick<Match, 'undated' | 'dateTime'>) {
    if (!isDatePassed(typed, Date.now())) {
      return { undated: typed.undated };
    }
    const day = formatAsWritten(typed.dateTime, 'date');
    const answer = await ask({
      title: t`This match is dated ${day}`,
      message: t`That day has passed. Is it being played now?`,
      confirm: t`Use today’s date`,
      alternative: t`Keep ${day}`,
    });
    return answer && { undated: answer === 'confirm' };
  }

  function store(outcome: Outcome<MatchRecord>) {
    if (acceptedOrTold(outcome)) {
      saveWithOpponent(outcome.value);
      release();
    }
    return outcome.ok;
  }

  const saveDraft = ifDetailsAreGood(typed => {
    if (store(run(editDetails(settle(typed))))) {
      navigation.dispatch(TO_MATCHES);
      tellOnceSaved(t`Draft saved`);
    }
  });

  const start = ifDetailsAreGood(async typed => {
    const dating = (await confirmAvailability()) && (await confirmDate(typed));
    if (!dating) {
      return;
    }
    run(editDetails({ ...settle(typed), ...dating }));
    if (store(run(kickOff(squad, useSettings.getState())))) {
      navigation.dispatch(toMatchAlone(record.match.id));
    }
  });

  const enterResult = ifDetailsAreGood(typed => {
    const outcome = run(editDetails(settle(typed)));
    if (acceptedOrTold(outcome)) {
      const match = withTodaysDate(outcome.value.match, Date.now());
      navigation.navigate('EnterResult', {
        record: { ...outcome.value, match },
      });
    }
  });

  // Setup waits under the result's form, and has nothing left to lose once that is saved.
  useEffect(() =>
    useMatches.subscribe(
      ({ records }) => records.get(record.match.id)?.match.untimed && release(),
    ),
  );

  async function deleteDraft() {
    const way = await askHowToDelete({
      title: t`Delete this draft?`,
      confirm: t`Delete`,
    });
    if (way) {
      release();
      navigation.goBack();
      deleteAndTell([record], way, t`Draft deleted`);
    }
  }

  return { saveDraft, start, enterResult, deleteDraft };
}
