import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { FormText } from '../../components/forms/FormText';
import { NotesField } from '../../components/forms/NotesField';
import { resolverFor } from '../../components/forms/resolverFor';
import { Button, Header, Row, Screen } from '../../design-system';
import type { Team, TeamRecord } from '../../domain/team';
import { leastUsedColour } from '../../engine/teams/colours';
import { createTeam } from '../../engine/teams/createTeam';
import { editTeam, teamFormSchema } from '../../engine/teams/editing';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import {
  archiveTeam,
  askToSaveBeforeArchiving,
} from '../../flows/teams/archiveTeam';
import { askToMerge } from '../../flows/teams/mergeTeams';
import { saveUnderOneName } from '../../flows/teams/sameName';
import { useTeamNavigation } from '../../flows/teams/teamNavigation';
import { useLeaveGuard } from '../../flows/useLeaveGuard';
import { identityOf } from '../../presenters/teamIdentity';
import type { RootScreenProps } from '../../routes';
import { engineContext } from '../../store/context';
import { useAllTeams, useTeam } from '../../store/teams';
import { ColourField } from './ColourField';
import { StaffFields } from './StaffFields';
import { TeamActions } from './TeamActions';
import { TeamPreview } from './TeamPreview';

export function TeamEditor({
  route: { params },
  navigation,
}: RootScreenProps<'TeamEditor'>) {
  const { showList, showTeam } = useTeamNavigation();
  const teams = useAllTeams();
  const isNew = 'kind' in params;
  const stored = useTeam(isNew ? undefined : params.teamId);
  // A new team has its id from the start, so saving twice cannot make two.
  const [opened] = useState(
    () =>
      stored ??
      createTeam(
        {
          kind: isNew ? params.kind : 'own',
          name: '',
          colour: leastUsedColour(teams),
        },
        engineContext(),
      ),
  );
  const record = stored ?? opened;
  const { team } = record;
  const form = useForm({
    resolver: resolverFor(teamFormSchema),
    defaultValues: {
      name: team.name,
      shortName: team.shortName ?? '',
      colour: identityOf(team).colour,
      notes: team.notes ?? '',
      staff: record.staff,
    },
  });
  const { isDirty } = form.formState;
  const release = useLeaveGuard(isDirty);

  /** Stores what has been typed in some way, and goes on with the team that it went into. */
  const submit = (
    store: (typed: TeamRecord) => Promise<Team | undefined>,
    goOn: (saved: Team) => void = showTeam,
  ) =>
    form.handleSubmit(async details => {
      const edited = editTeam(details)(record);
      const saved = acceptedOrTold(edited) && (await store(edited.value));
      if (saved) {
        release();
        goOn(saved);
      }
    })();

  function archiveAndLeave(saved: Team) {
    archiveTeam(saved);
    release();
    showTeam(saved);
  }

  async function archive() {
    const answer = isDirty ? await askToSaveBeforeArchiving() : 'alternative';
    if (answer === 'confirm') {
      await submit(saveUnderOneName, archiveAndLeave);
    } else if (answer) {
      archiveAndLeave(team);
    }
  }

  const isOwn = team.kind === 'own';
  const titles = isOwn
    ? { adding: t`New team`, editing: t`Edit team` }
    : { adding: t`New opponent`, editing: t`Edit opponent` };

  return (
    <Screen
      narrow
      header={
        <Header
          title={isNew ? titles.adding : titles.editing}
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <Button
          label={t`Save`}
          tone="primary"
          onPress={() => submit(saveUnderOneName)}
        />
      }
    >
      <FormProvider {...form}>
        <TeamPreview
          team={team}
          untitled={isOwn ? t`Your team` : t`Their team`}
        />
        <Row gap="sm" align="top">
          <FormText
            control={form.control}
            name="name"
            label={t`Name`}
            autoFocus={isNew}
            autoCapitalize="words"
            style={styles.name}
          />
          <FormText
            control={form.control}
            name="shortName"
            label={t`Short name`}
            autoCapitalize="characters"
            style={styles.shortName}
          />
        </Row>
        <ColourField />
        <StaffFields />
        <NotesField />
      </FormProvider>
      {!isNew && (
        <TeamActions
          team={team}
          onMerge={other => submit(typed => askToMerge(typed, other))}
          onArchive={archive}
          onDeleted={() => {
            release();
            showList();
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  shortName: { width: 112 },
});
