import { t } from '@lingui/core/macro';
import { useBoardState } from '../../components/LineupBoard/boardContext';
import { LinkButton, Row, Section } from '../../design-system';
import { SLOTS, type MatchRecord } from '../../domain/match';
import { lastTimedMatch } from '../../engine/history/history';
import type { RunCommand } from '../../engine/match/commands/command';
import { leaveOut } from '../../engine/match/commands/draftSquad';
import { copyLineup } from '../../engine/match/commands/setup';
import { movePlayer } from '../../engine/match/commands/substitutions';
import { onCourt } from '../../engine/match/lineup';
import { replay } from '../../engine/match/replay';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { useHistory } from '../../store/history';
import { useClub } from '../../store/teams';

type Props = {
  record: MatchRecord;
  run: RunCommand;
  /** Opens a guest's form, or a squad player's number. */
  onEdit: (personId: string) => void;
};

/** The line above the court: the count of starters, or what can be done with the selected player. */
export function LineupActions({ record, run, onEdit }: Props) {
  const { person, place } = useBoardState(state => state.selected) ?? {};
  const club = useClub();
  const lastMatch = lastTimedMatch(useHistory() ?? [], record.match);
  const starters = onCourt(replay(record).lineup).length;

  if (!person) {
    return (
      <Section
        title={t`Starting five · ${starters} of ${SLOTS.length}`}
        action={
          lastMatch ? (
            <LinkButton
              label={t`Use last line-up`}
              onPress={() => run(copyLineup(lastMatch, club))}
            />
          ) : (
            <Row />
          )
        }
      />
    );
  }
  const remove = () => acceptedOrTold(run(leaveOut([person.id])));
  return (
    <Section
      title={person.shortName}
      action={
        <Row gap="lg">
          {place?.slot && (
            <LinkButton
              label={t`To bench`}
              onPress={() => run(movePlayer(place, {}))}
            />
          )}
          <LinkButton
            label={person.isGuest ? t`Edit guest` : t`Number`}
            onPress={() => onEdit(person.id)}
          />
          {!person.isGuest && (
            <LinkButton label={t`Leave out`} onPress={remove} />
          )}
        </Row>
      }
    />
  );
}
