import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Absentees } from '../../components/guests/Absentees';
import { GuestModal } from '../../components/guests/GuestModal';
import { LineupBoard } from '../../components/LineupBoard';
import { BoardBench } from '../../components/LineupBoard/BoardBench';
import { useDetailsForm } from '../../components/MatchDetails/detailsForm';
import {
  ask,
  Button,
  Header,
  IconButton,
  Row,
  Section,
  Text,
  useLayout,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { TeamRecord } from '../../domain/team';
import { changeTeam } from '../../engine/match/commands/draftSquad';
import { lineupProblem } from '../../engine/match/commands/setup';
import { replay } from '../../engine/match/replay';
import { refusalText } from '../../presenters/refusals';
import { deleteMatch } from '../../store/matches';
import { useSettings } from '../../store/settings';
import { Fixture } from './Fixture';
import { LineupActions } from './LineupActions';
import { SetupPage } from './SetupPage';
import { useDraft } from './useDraft';
import { useFinishSetup } from './useFinishSetup';

type Props = { initial: MatchRecord; isSaved: boolean; teams: TeamRecord[] };

export function DraftEditor({ initial, isSaved, teams }: Props) {
  const navigation = useNavigation();
  const format = useSettings(
    ({ periods, periodMin }) => `${periods} × ${periodMin}`,
  );
  const { isTablet } = useLayout();
  const draft = useDraft(initial);
  const { record, run } = draft;
  const details = useDetailsForm(record.match);
  const [isEditingDetails, setEditingDetails] = useState(false);
  const [guestForm, setGuestForm] = useState<{ guestId?: string }>();
  const finish = useFinishSetup(draft, details, () => setEditingDetails(true));
  const problem = lineupProblem(record);

  async function deleteDraft() {
    if (
      await ask({
        title: t`Delete this draft?`,
        confirm: t`Delete`,
        destructive: true,
      })
    ) {
      finish.release();
      navigation.goBack();
      deleteMatch(record.match.id);
    }
  }

  return (
    <LineupBoard record={record} run={run}>
      <SetupPage
        record={record}
        header={
          <Header
            title={isSaved ? t`Draft match` : t`New match`}
            onBack={() => navigation.goBack()}
            actions={
              isSaved && (
                <IconButton
                  icon="delete"
                  label={t`Delete draft`}
                  onPress={deleteDraft}
                />
              )
            }
          />
        }
        above={
          <Fixture
            details={details}
            teams={teams}
            teamId={record.match.teamId}
            onChangeTeam={team => run(changeTeam(team))}
            isEditing={isEditingDetails}
            onEdit={setEditingDetails}
          />
        }
        courtHeading={
          <LineupActions
            record={record}
            run={run}
            onEditGuest={guestId => setGuestForm({ guestId })}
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
        hint={
          problem && (
            <Text
              variant="label"
              color="textSecond"
              align="center"
              numberOfLines={1}
              aria-live="polite"
            >
              {refusalText(problem)}
            </Text>
          )
        }
      >
        <Section
          title={t`Bench · ${replay(record).bench.length} · Drag or tap into place`}
        >
          <BoardBench
            record={record}
            seatHeight={isTablet ? 62 : 52}
            onAddGuest={() => setGuestForm({})}
          />
        </Section>
        <Absentees
          title={t`Not playing`}
          record={record}
          run={run}
          onAdded={({ id }) => finish.vouchFor(id)}
        />
      </SetupPage>
      {guestForm && (
        <GuestModal
          {...guestForm}
          record={record}
          run={run}
          onClose={() => setGuestForm(undefined)}
        />
      )}
    </LineupBoard>
  );
}
