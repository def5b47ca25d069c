import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Absentees } from '../../components/guests/Absentees';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { DetailsFields } from '../../components/MatchDetails/DetailsFields';
import { useDetailsForm } from '../../components/MatchDetails/detailsForm';
import {
  Button,
  Header,
  IconButton,
  ListCard,
  Row,
  Section,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import {
  isDatePassed,
  lineupProblem,
  rulesAtKickOff,
} from '../../engine/match/commands/setup';
import { replay } from '../../engine/match/replay';
import { useSettings } from '../../store/settings';
import { CardAdvice } from './CardAdvice';
import { DetailsLine } from './DetailsLine';
import { Fixture } from './Fixture';
import { LineupActions } from './LineupActions';
import { LineupHint } from './LineupHint';
import { OfferRow } from './OfferRow';
import { SetupPage } from './SetupPage';
import { SetupPanels, type SetupPanel } from './SetupPanels';
import { useDraft } from './useDraft';
import { useFinishSetup } from './useFinishSetup';
import { useFormatOffer } from './useFormatOffer';
import { useSetupLayout } from './useSetupLayout';
import { useSquadNotes } from './useSquadNotes';

type Props = { initial: MatchRecord; isSaved: boolean; teams: TeamRecord[] };

export function DraftEditor({ initial, isSaved, teams }: Props) {
  const navigation = useNavigation();
  const { isCompact, showsDetails, seatHeight, benchRows } = useSetupLayout();
  const draft = useDraft(initial);
  const { record, run } = draft;
  const format = useSettings(settings => {
    const { periods, periodMin } = rulesAtKickOff(record.match, settings);
    return `${periods} × ${periodMin}`;
  });
  const details = useDetailsForm(record.match);
  const { notes, warnings, hasPlayedToday } = useSquadNotes(record, details);
  const formatOffer = useFormatOffer(draft, details);
  const [panel, show] = useState<SetupPanel>();
  const finish = useFinishSetup(draft, details, () => show('details'));
  const [undated, dateTime] = useWatch({
    control: details.form.control,
    name: ['undated', 'dateTime'],
  });
  const isPast = isDatePassed(
    { undated: Boolean(undated), dateTime },
    Date.now(),
  );
  const problem = lineupProblem(record);
  const benched = replay(record).bench.length;

  const detailsLine = !showsDetails && (
    <DetailsLine details={details} onPress={() => show('details')} />
  );
  const bench = (
    <BoardBench
      record={record}
      notes={notes}
      seatHeight={seatHeight}
      mostRows={benchRows}
      onAddGuest={() => show({})}
    />
  );

  return (
    <LineupBoard record={record} run={run}>
      <SetupPage
        record={record}
        notes={notes}
        header={
          <Header
            title={isSaved ? t`Draft match` : t`New match`}
            onBack={() => navigation.goBack()}
            actions={
              <IconButton
                icon="more"
                label={t`More`}
                onPress={() => show('menu')}
              />
            }
          />
        }
        above={
          <Fixture
            details={details}
            teams={teams}
            teamId={record.match.teamId}
            onChangeTeam={draft.chooseTeam}
          >
            {!isCompact && detailsLine}
            {formatOffer}
            {isPast && (
              <OfferRow
                title={t`Already played?`}
                detail={t`Enter its result, with no clock or line-up`}
                icon="goal"
                onPress={finish.enterResult}
              />
            )}
          </Fixture>
        }
        courtHeading={
          <LineupActions
            record={record}
            run={run}
            onEdit={personId => show({ personId })}
          />
        }
        footer={
          <Row gap="md">
            <Button label={t`Save draft`} onPress={finish.saveDraft} />
            <Button
              label={t`Start match`}
              note={format}
              tone="primary"
              flex={1}
              disabled={Boolean(problem)}
              onPress={finish.start}
            />
          </Row>
        }
        hint={problem && <LineupHint problem={problem} />}
      >
        {isCompact ? (
          bench
        ) : (
          <Section
            title={
              hasPlayedToday
                ? t`Bench · ${benched} · Minutes so far today`
                : t`Bench · ${benched} · Drag or tap into place`
            }
          >
            {bench}
          </Section>
        )}
        <CardAdvice warnings={warnings} />
        {isCompact && detailsLine && <ListCard>{detailsLine}</ListCard>}
        <Absentees title={t`Not playing`} record={record} run={run} />
        {showsDetails && <DetailsFields details={details} />}
      </SetupPage>
      <SetupPanels
        draft={draft}
        details={details}
        onEnterResult={finish.enterResult}
        onDelete={isSaved ? finish.deleteDraft : undefined}
        panel={panel}
        onChange={show}
      />
    </LineupBoard>
  );
}
