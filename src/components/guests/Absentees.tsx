import { t } from '@lingui/core/macro';
import { ask, Chip, Row, Section } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Player } from '../../domain/team';
import {
  absentees,
  addSquadPlayer,
  clashInMatch,
  editGuest,
} from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { hasText } from '../../engine/text';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { askIfUnavailable } from '../../flows/askIfUnavailable';
import { numbered } from '../../presenters/people';
import { refusalText } from '../../presenters/refusals';
import { useSquad } from '../../store/teams';
import { arrivalChip } from './arrivalChip';

type Props = {
  title: string;
  record: MatchRecord;
  run: RunCommand;
  /** Part of a name, to narrow the list. */
  named?: string;
  onAdded: (player: Player) => void;
};

/** The squad players who are not in the match. A tap brings one onto the bench. */
export function Absentees({ title, record, run, named = '', onAdded }: Props) {
  const absent = absentees(record, useSquad(record.match.teamId)).filter(
    ({ name }) => hasText(name, named),
  );

  /** Settles who wears a number that is taken. Undefined if the coach backs out. */
  async function shirtFor(player: Player) {
    const refusal = clashInMatch(record, player.number);
    if (!refusal) {
      return player;
    }
    const { holder, freeNumber: number } = refusal.reason;
    const give = (name: string) =>
      number ? t`Give ${name} ${number}` : t`Give ${name} no number`;
    const answer = await ask({
      title: t`Number ${refusal.reason.number} is taken`,
      message: refusalText(refusal),
      confirm: give(holder.isGuest ? holder.shortName : player.name),
      alternative: holder.isGuest ? give(player.name) : undefined,
    });
    if (answer === 'confirm' && holder.isGuest) {
      run(editGuest(holder.id, { ...holder, number }));
      return player;
    }
    return answer && { number };
  }

  async function add(player: Player) {
    const shirt = (await askIfUnavailable(player)) && (await shirtFor(player));
    if (shirt && acceptedOrTold(run(addSquadPlayer(player, shirt)))) {
      onAdded(player);
    }
  }

  return absent.length === 0 ? null : (
    <Section title={title}>
      <Row gap="sm" wrap>
        {absent.map(player => (
          <Chip
            key={player.id}
            {...arrivalChip(
              numbered(player.number, player.name),
              player.availability,
            )}
            onPress={() => add(player)}
          />
        ))}
      </Row>
    </Section>
  );
}
