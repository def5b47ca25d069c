import { t } from '@lingui/core/macro';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { GuestModal } from '../../components/guests/GuestModal';
import { LeadAndList } from '../../components/LeadAndList';
import { EditDetailsModal } from '../../components/MatchDetails/EditDetailsModal';
import { Details } from '../../components/MatchReport/Details';
import { TotalsForm } from '../../components/penalties/TotalsForm';
import {
  ask,
  Button,
  Header,
  IconButton,
  Screen,
  Segments,
  Stack,
  useLayout,
} from '../../design-system';
import { absentees } from '../../engine/guests/roster';
import { isDateToCome } from '../../engine/match/commands/setup';
import { removePenalties } from '../../engine/match/commands/tiebreak';
import { matchFrom } from '../../engine/results/asMatch';
import { attendeesOf, togglePlayed } from '../../engine/results/attendance';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { bringIn } from '../../flows/arriving';
import { useLeaveGuard } from '../../flows/useLeaveGuard';
import { toMatchAlone } from '../../flows/useLeaveMatch';
import { formatAsWritten } from '../../presenters/matchFacts';
import type { RootScreenProps } from '../../routes';
import { engineContext } from '../../store/context';
import { forgetTypedOpponents, saveWithOpponent } from '../../store/opponents';
import { useSquad } from '../../store/teams';
import { ResultSlab } from './ResultSlab';
import { useScoresheet } from './useScoresheet';
import { WhoPlayed, type Counted } from './WhoPlayed';

export function EnterResult({
  route,
  navigation,
}: RootScreenProps<'EnterResult'>) {
  const { record } = route.params;
  const isNew = record.match.status === 'setup';
  const squad = useSquad(record.match.teamId);
  const { sheet, isChanged, change, run } = useScoresheet(record);
  const release = useLeaveGuard(isChanged);
  const [counted, setCounted] = useState<Counted>('goals');
  const [panel, setPanel] = useState<'details' | 'guests' | 'penalties'>();
  const { isTablet, isLandscape } = useLayout();
  const close = () => setPanel(undefined);
  useEffect(() => forgetTypedOpponents, []);

  function tick(personId: string) {
    const absentee = absentees(sheet.draft, squad).find(
      ({ id }) => id === personId,
    );
    return absentee
      ? bringIn(absentee, sheet.draft, run)
      : change(togglePlayed(personId));
  }

  /** A result from a day to come most likely has a slip in its year. */
  async function confirmDate() {
    const { match } = sheet.draft;
    const isKept = !isNew && match.dateTime === record.match.dateTime;
    if (isKept || !isDateToCome(match, Date.now())) {
      return true;
    }
    const day = formatAsWritten(match.dateTime, 'date');
    const answer = await ask({
      title: t`This match is dated ${day}`,
      message: t`That day has not come yet.`,
      confirm: t`Change the date`,
      alternative: t`Keep ${day}`,
    });
    if (answer === 'confirm') {
      setPanel('details');
    }
    return answer === 'alternative';
  }

  async function save() {
    const outcome = matchFrom(sheet, engineContext());
    if (
      !acceptedOrTold(outcome) ||
      !(await confirmDate()) ||
      !navigation.isFocused()
    ) {
      return;
    }
    saveWithOpponent(outcome.value);
    release();
    navigation.dispatch(
      isNew ? toMatchAlone(record.match.id) : CommonActions.goBack(),
    );
  }

  const score = (
    <Stack gap="md">
      <ResultSlab
        sheet={sheet}
        onChange={change}
        onPenalties={() => setPanel('penalties')}
      />
      {isTablet && isLandscape && <Details match={sheet.draft.match} />}
    </Stack>
  );

  return (
    <Screen
      narrow
      scrolls={false}
      header={
        <Header
          title={isNew ? t`Enter a result` : t`Edit result`}
          onBack={() => navigation.goBack()}
          actions={
            <IconButton
              icon="edit"
              label={t`Edit details`}
              onPress={() => setPanel('details')}
            />
          }
        />
      }
      footer={<Button label={t`Save result`} tone="primary" onPress={save} />}
    >
      <LeadAndList lead={score}>
        {(scrolling, lead) => (
          <ScrollView {...scrolling}>
            <Stack gap="md">
              {lead}
              <Segments
                label={t`What to count`}
                options={[
                  { value: 'goals', label: t`Goals` },
                  { value: 'assists', label: t`Assists` },
                  { value: 'cards', label: t`Cards` },
                ]}
                value={counted}
                onChange={setCounted}
              />
            </Stack>
            <WhoPlayed
              sheet={sheet}
              counted={counted}
              attendees={attendeesOf(sheet, squad, record.players)}
              onChange={change}
              onTick={tick}
              onAddGuest={() => setPanel('guests')}
            />
          </ScrollView>
        )}
      </LeadAndList>
      {panel === 'guests' && (
        <GuestModal record={sheet.draft} run={run} onClose={close} />
      )}
      {panel === 'penalties' && (
        <TotalsForm
          match={sheet.draft.match}
          run={run}
          onRemove={
            sheet.draft.match.shootout &&
            (() => run(removePenalties).ok && close())
          }
          onClose={close}
        />
      )}
      {panel === 'details' && (
        <EditDetailsModal match={sheet.draft.match} run={run} onClose={close} />
      )}
    </Screen>
  );
}
