import { t } from '@lingui/core/macro';
import { ask, Chip, Row, Section } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import {
  addSquadPlayer,
  clashInMatch,
  editGuest,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { byShirtNumber } from '../../engine/teams/squad';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { dotted } from '../../i18n/phrases';
import { availabilityName } from '../../presenters/names';
import { numbered } from '../../presenters/people';
import { refusalText } from '../../presenters/refusals';
import { availabilityInText } from '../../presenters/teams';
import { useSquad } from '../../store/teams';

type Props = {
  title: string;
  record: MatchRecord;
  run: RunCommand;
  onAdded: (player: Player) => void;
};

const reasonOut = ({ availability }: Player) =>
  availability === 'available' ? undefined : availabilityName(availability);

/** The squad players who are not in the match. A tap brings one onto the bench. */
export function Absentees({ title, record, run, onAdded }: Props) {
  const absent = byShirtNumber(useSquad(record.match.teamId)).filter(
    ({ id }) => !record.players.some(({ playerId }) => playerId === id),
  );

  /** Settles who wears a number that is taken. Undefined if the coach backs out. */
  async function withFreeNumber(player: Player) {
    const refusal = clashInMatch(record, player.number);
    if (!refusal) {
      return player;
    }
    const { holder, freeNumber: number } = refusal.reason;
    const give = (name: string) =>
      number ? t`Give ${name} ${number}` : t`Give ${name} no number`;
    // Until kick-off a squad player keeps the squad's number, so only the guest can change.
    const mayChoose = holder.isGuest && record.match.status !== 'setup';
    const answer = await ask({
      title: t`Number ${refusal.reason.number} is taken`,
      message: refusalText(refusal),
      confirm: give(holder.isGuest ? holder.shortName : player.name),
      alternative: mayChoose ? give(player.name) : undefined,
    });
    if (answer === 'confirm' && holder.isGuest) {
      run(editGuest(holder.id, { ...holder, number }));
      return player;
    }
    return answer && { ...player, number };
  }

  async function add(player: Player) {
    const isWanted =
      player.availability === 'available' ||
      (await ask({
        title: availabilityInText(player),
        message: t`Put them on the bench anyway?`,
        confirm: t`Add anyway`,
      }));
    const arrival = isWanted && (await withFreeNumber(player));
    if (arrival && acceptedOrTold(run(addSquadPlayer(arrival)))) {
      onAdded(player);
    }
  }

  return absent.length === 0 ? null : (
    <Section title={title}>
      <Row gap="sm" wrap>
        {absent.map(player => (
          <Chip
            key={player.id}
            label={dotted(
              numbered(player.number, player.name),
              reasonOut(player),
            )}
            icon={player.availability === 'injured' ? 'injury' : 'add'}
            muted={Boolean(reasonOut(player))}
            onPress={() => add(player)}
          />
        ))}
      </Row>
    </Section>
  );
}
