import { t } from '@lingui/core/macro';
import { ask, PickerField } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import { tookPart, turnIntoPlayer } from '../../engine/guests/joining';
import type { Guest } from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { byShirtNumber } from '../../engine/teams/squad';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { numbered } from '../../presenters/people';
import { useSquad } from '../../store/teams';

type Props = {
  record: MatchRecord;
  guest: Guest & { id: string };
  run: RunCommand;
  onDone: () => void;
};

/** Mends a guest who was entered by mistake for a squad player. */
export function ReallyAPlayer({ record, guest, run, onDone }: Props) {
  const candidates = byShirtNumber(useSquad(record.match.teamId)).filter(
    player => !tookPart(record, player),
  );

  async function turnInto(player: Player) {
    const answer = await ask({
      title: t`Turn ${guest.name} into ${player.name}?`,
      message: t`The guest’s place, minutes and events in this match go to ${player.name}, and count in the rankings.`,
      confirm: t`Turn into player`,
    });
    if (answer && acceptedOrTold(run(turnIntoPlayer(guest.id, player)))) {
      onDone();
    }
  }

  return candidates.length === 0 ? null : (
    <PickerField
      label={t`Really a squad player?`}
      blank={t`No, a guest`}
      options={candidates.map(({ id, number, name }) => ({
        value: id,
        label: numbered(number, name),
      }))}
      value={undefined}
      onChange={id =>
        candidates.filter(player => player.id === id).forEach(turnInto)
      }
    />
  );
}
