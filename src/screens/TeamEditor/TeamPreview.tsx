import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Crest } from '../../design-system';
import type { TypedTeam } from '../../engine/teams/editing';
import { identityOf } from '../../presenters/teamIdentity';

/** The crest and scoreboard name that the form's entries make. */
export function TeamPreview({ untitled }: { untitled: string }) {
  const [name, shortName, colour] = useWatch<
    TypedTeam,
    ['name', 'shortName', 'colour']
  >({ name: ['name', 'shortName', 'colour'] });
  const identity = identityOf({
    name: name.trim(),
    shortName: shortName?.trim() || undefined,
    colour: colour ?? undefined,
  });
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
