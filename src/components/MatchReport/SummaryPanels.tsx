import { useNavigation } from '@react-navigation/native';
import { explainRefusal } from '../explainRefusal';
import { GuestModal } from '../guests';
import { TO_MATCHES } from '../useLeaveMatch';
import { ask, deferred, Menu, showToast } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { reopenMatch } from '../../engine/match/periods';
import { replay } from '../../engine/match/replay';
import { formatScore } from '../../engine/match/timeline';
import { deleteMatch } from '../../store/matches';
import { useRun } from '../../store/matchHooks';
import { useTeamIdentity } from '../../store/teams';

const EditDetailsModal = deferred(
  async () =>
    (await import('../MatchDetails/EditDetailsModal')).EditDetailsModal,
);

export type SummaryPanel = 'menu' | 'details' | 'guests';

type Props = {
  record: MatchRecord;
  panel: SummaryPanel | undefined;
  onChange: (panel: SummaryPanel | undefined) => void;
};

/** The summary's menu, and the forms that it opens. */
export function SummaryPanels({ record, panel, onChange }: Props) {
  const { match } = record;
  const run = useRun(match.id);
  const navigation = useNavigation();
  const opponent = useTeamIdentity(match.opponentId);
  const close = () => onChange(undefined);

  async function askToDelete() {
    const answer = await ask({
      title: 'Delete this match?',
      message: `The ${formatScore(replay(record).score)} against ${opponent.name} will leave Matches and Stats, with all its events. This cannot be undone.`,
      confirm: 'Delete match',
      destructive: true,
    });
    if (answer) {
      navigation.dispatch(TO_MATCHES);
      deleteMatch(match.id);
      showToast('Match deleted');
    }
  }

  switch (panel) {
    case undefined:
      return null;
    case 'details':
      return <EditDetailsModal match={match} onClose={close} />;
    case 'guests':
      return <GuestModal record={record} run={run} onClose={close} />;
    case 'menu':
      return (
        <Menu
          title="Match"
          onClose={close}
          items={[
            {
              label: 'Edit details',
              detail: 'Opponent, season, competition, date and venue',
              icon: 'edit',
              onPress: () => onChange('details'),
            },
            {
              label: 'Guests and late arrivals',
              detail: 'Add or edit a guest, or add one to the squad',
              icon: 'addPerson',
              onPress: () => onChange('guests'),
            },
            {
              label: 'Reopen match',
              detail: 'It leaves Stats until it is ended again',
              icon: 'reopen',
              onPress: () =>
                explainRefusal(run(reopenMatch)) &&
                navigation.navigate('Match', { matchId: match.id }),
            },
            {
              label: 'Delete',
              icon: 'delete',
              destructive: true,
              onPress: askToDelete,
            },
          ]}
        />
      );
  }
}
