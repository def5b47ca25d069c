import { ask, Chip, Row, Section } from '../../design-system';
import { AVAILABILITY_LABELS } from '../../domain/labels';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import {
  addSquadPlayer,
  clashInMatch,
  editGuest,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/command';
import { byShirtNumber } from '../../engine/teams/squad';
import { usePeople } from '../../store/matchHooks';
import { useSquad } from '../../store/teams';
import { explainRefusal } from '../explainRefusal';

type Props = {
  title: string;
  record: MatchRecord;
  run: RunCommand;
  onAdded: (player: Player) => void;
};

const reasonOut = ({ availability }: Player) =>
  availability === 'available' ? undefined : AVAILABILITY_LABELS[availability];

/** The squad players who are not in the match. A tap brings one onto the bench. */
export function Absentees({ title, record, run, onAdded }: Props) {
  const people = usePeople(record);
  const absent = byShirtNumber(useSquad(record.match.teamId)).filter(
    ({ id }) => !record.players.some(({ playerId }) => playerId === id),
  );

  /** Settles who wears a number that is taken. Undefined if the coach backs out. */
  async function withFreeNumber(player: Player) {
    const refusal = clashInMatch(record, player.number);
    const number = refusal?.clash?.freeNumber;
    const holder = people.get(refusal?.clash?.holderId ?? '');
    if (!refusal || !holder) {
      return player;
    }
    const give = (name: string) => `Give ${name} ${number ?? 'no number'}`;
    // Until kick-off a squad player keeps the squad's number, so only the guest can change.
    const mayChoose = holder.isGuest && record.match.status !== 'setup';
    const answer = await ask({
      title: `Number ${player.number} is taken`,
      message: refusal.message,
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
    const reason = reasonOut(player)?.toLowerCase();
    const isWanted =
      !reason ||
      (await ask({
        title: `${player.name} is ${reason}`,
        message: 'Put them on the bench anyway?',
        confirm: 'Add anyway',
      }));
    const numbered = isWanted && (await withFreeNumber(player));
    if (numbered && explainRefusal(run(addSquadPlayer(numbered)))) {
      onAdded(player);
    }
  }

  return absent.length === 0 ? null : (
    <Section title={title}>
      <Row gap="sm" wrap>
        {absent.map(player => (
          <Chip
            key={player.id}
            label={[
              [player.number, player.name].join(' ').trim(),
              reasonOut(player),
            ]
              .filter(Boolean)
              .join(' · ')}
            icon={player.availability === 'injured' ? 'injury' : 'add'}
            muted={Boolean(reasonOut(player))}
            onPress={() => add(player)}
          />
        ))}
      </Row>
    </Section>
  );
}
