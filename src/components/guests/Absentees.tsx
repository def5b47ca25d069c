import { Chip, Row, Section } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { absentees } from '../../engine/guests/roster';
import type { RunCommand } from '../../engine/match/commands/command';
import { hasText } from '../../engine/text';
import { bringIn } from '../../flows/arriving';
import { numbered } from '../../presenters/people';
import { useSquad } from '../../store/teams';
import { arrivalChip } from './arrivalChip';

type Props = {
  title: string;
  record: MatchRecord;
  run: RunCommand;
  /** Part of a name, to narrow the list. */
  named?: string;
  onAdded?: () => void;
};

/** The squad players who are not in the match. A tap brings one onto the bench. */
export function Absentees({ title, record, run, named = '', onAdded }: Props) {
  const absent = absentees(record, useSquad(record.match.teamId)).filter(
    ({ name }) => hasText(name, named),
  );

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
            onPress={async () =>
              (await bringIn(player, record, run)) && onAdded?.()
            }
          />
        ))}
      </Row>
    </Section>
  );
}
