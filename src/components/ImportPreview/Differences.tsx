import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { Crest, Icon, ListRow, Section, Stack, Tag } from '../../design-system';
import { newerSide, type Clash } from '../../engine/files/differences';
import type { Preview } from '../../engine/files/preview';
import { dotted } from '../../i18n/phrases';
import { detailRow, differenceRows } from '../../presenters/files/differences';
import type { Names } from '../../presenters/files/fields';
import { formatAsWritten } from '../../presenters/matchFacts';
import { useTeamIdentity } from '../../store/teams';
import { Comparison } from './Comparison';
import { useFirstFew } from './useFirstFew';

const CARDS_AT_FIRST = 12;

type Props = { preview: Preview; names: Names };

function ClashCard({ clash, preview, names }: Props & { clash: Clash }) {
  const { ours } = clash;
  const team = useTeamIdentity(
    'match' in ours ? ours.match.opponentId : ours.team.id,
  );
  const rows = useMemo(
    () => differenceRows(clash, names, preview.staying),
    [clash, names, preview],
  );
  const newer =
    rows.length > 0 && newerSide(clash, preview.contents.exportedAt);
  const kind =
    'match' in ours
      ? dotted(t`Match`, formatAsWritten(ours.match.dateTime, 'date'))
      : t`Team`;
  return (
    <Comparison
      rows={rows}
      heading={
        <ListRow
          title={team.name}
          detail={rows.length > 0 ? kind : t`The file’s is the same as yours`}
          leading={<Crest team={team} />}
          trailing={
            newer && (
              <Tag
                label={newer === 'ours' ? t`Mine is newer` : t`File is newer`}
                fill={newer === 'ours' ? 'actionTint' : 'signal'}
                color={newer === 'ours' ? 'action' : 'ink'}
              />
            )
          }
        />
      }
    />
  );
}

/** Each team and match that the device has in another version, and the settings. */
export function Differences({ preview, names }: Props) {
  const { teams, matches, settings } = preview;
  const [shown, more] = useFirstFew<Clash>(
    [...teams.clashes, ...matches.clashes],
    CARDS_AT_FIRST,
  );
  return shown.length + settings.length > 0 ? (
    <Section title={t`Mine beside the file’s`}>
      <Stack gap="md">
        {shown.map((clash, index) => (
          <ClashCard
            key={index}
            clash={clash}
            preview={preview}
            names={names}
          />
        ))}
        {more}
        {settings.length > 0 && (
          <Comparison
            rows={settings.map(difference => detailRow(difference, names))}
            heading={
              <ListRow title={t`Settings`} leading={<Icon name="settings" />} />
            }
          />
        )}
      </Stack>
    </Section>
  ) : null;
}
