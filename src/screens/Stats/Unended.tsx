import { plural } from '@lingui/core/macro';
import { MatchRow } from '../../components/history/MatchRow';
import { useOpenMatch } from '../../components/history/useOpenMatch';
import { ListCard, Section } from '../../design-system';
import type { Match } from '../../domain/match';
import { formatAsWritten } from '../../presenters/matchFacts';

/** The matches that the figures leave out because they are still live, each of which opens. */
export function Unended({ matches }: { matches: Match[] }) {
  const openMatch = useOpenMatch();
  return (
    matches.length > 0 && (
      <Section
        title={plural(matches.length, {
          one: 'Left out until it is ended',
          other: 'Left out until they are ended',
        })}
      >
        <ListCard>
          {matches.map(match => (
            <MatchRow
              key={match.id}
              testID="unended-match"
              match={match}
              facts={[
                formatAsWritten(match.dateTime, 'date'),
                match.competition,
              ]}
              onPress={openMatch}
            />
          ))}
        </ListCard>
      </Section>
    )
  );
}
