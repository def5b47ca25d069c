import { t } from '@lingui/core/macro';
import { Crest, ListCard, ListRow, Sheet } from '../../design-system';
import type { TeamRecord } from '../../domain/team';
import { mergeSideOf } from '../../engine/merging/pairing';
import { sideLine } from '../../presenters/merging';
import { useHistory } from '../../store/history';
import { useTeamIdentity } from '../../store/teams';

type Props = {
  others: TeamRecord[];
  onChoose: (other: TeamRecord) => void;
  onClose: () => void;
};

function Candidate({
  record,
  onPress,
}: {
  record: TeamRecord;
  onPress: () => void;
}) {
  const { team } = record;
  const history = useHistory();
  return (
    <ListRow
      title={team.name}
      detail={history && sideLine(mergeSideOf(record, history))}
      leading={<Crest team={useTeamIdentity(team.id)} />}
      leadsOn
      onPress={onPress}
      testID="merge-candidate"
    />
  );
}

/** The choice of a team to merge with. */
export function MergeWith({ others, onChoose, onClose }: Props) {
  return (
    <Sheet title={t`Which is the same team?`} onClose={onClose}>
      <ListCard>
        {others.map(record => (
          <Candidate
            key={record.team.id}
            record={record}
            onPress={() => {
              onClose();
              onChoose(record);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
