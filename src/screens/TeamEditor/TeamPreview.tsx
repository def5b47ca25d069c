import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Crest } from '../../design-system';
import type { Team } from '../../domain/team';
import { codesOf } from '../../engine/teams/codes';
import type { TypedTeam } from '../../engine/teams/editing';
import { identityOf } from '../../presenters/teamIdentity';
import { useAllTeams } from '../../store/teams';

type Props = { team: Team; untitled: string };

/** The crest and scoreboard name that the form's entries make. */
export function TeamPreview({ team, untitled }: Props) {
  const [name, shortName, colour] = useWatch<
    TypedTeam,
    ['name', 'shortName', 'colour']
  >({ name: ['name', 'shortName', 'colour'] });
  const typed = {
    ...team,
    name: name.trim(),
    shortName: shortName?.trim() || undefined,
    colour: colour ?? undefined,
  };
  const others = useAllTeams().flatMap(other =>
    other.team.id === team.id ? [] : other.team,
  );
  const identity = identityOf(typed, codesOf([...others, typed]).get(team.id));
  return (
    <Banner
      oneLine
      mark={<Crest team={identity} size={64} onSlab />}
      title={identity.name || untitled}
      detail={
        identity.name
          ? t`On the scoreboard: ${identity.code.toUpperCase()}`
          : t`All it needs is a name`
      }
    />
  );
}
