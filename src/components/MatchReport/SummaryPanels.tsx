import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { Menu } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { reopenMatch } from '../../engine/match/commands/periods';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { useDeleteMatch } from '../../flows/useDeleteMatch';
import { useRun } from '../../store/matchHooks';
import { GuestModal } from '../guests/GuestModal';
import { EditDetailsModal } from '../MatchDetails/EditDetailsModal';
import { formatItem, tiebreakItems } from '../MatchFormat/menuItems';

export type SummaryPanel = 'menu' | 'details' | 'guests';

type Props = {
  record: MatchRecord;
  panel: SummaryPanel | undefined;
  onChange: (panel: SummaryPanel | undefined) => void;
};

/** The summary's menu, and the forms that it opens. */
export function SummaryPanels({ record, panel, onChange }: Props) {
  const { match } = record;
  const run = useRun(match.id);
  const navigation = useNavigation();
  const askToDelete = useDeleteMatch(record);
  const openLive = () => navigation.navigate('Match', { matchId: match.id });
  const close = () => onChange(undefined);

  switch (panel) {
    case undefined:
      return null;
    case 'details':
      return <EditDetailsModal match={match} onClose={close} />;
    case 'guests':
      return <GuestModal record={record} run={run} onClose={close} />;
    case 'menu':
      return (
        <Menu
          title={t`Match`}
          onClose={close}
          items={[
            match.untimed && {
              label: t`Edit result`,
              detail: t`The score, who played, guests, assists and cards`,
              icon: 'goal',
              onPress: () => navigation.navigate('EnterResult', { record }),
            },
            {
              label: t`Edit details`,
              detail: t`Opponent, season, competition, date, venue and notes`,
              icon: 'edit',
              onPress: () => onChange('details'),
            },
            !match.untimed && {
              label: t`Guests and late arrivals`,
              detail: t`Add or edit a guest, or add one to the squad`,
              icon: 'addPerson',
              onPress: () => onChange('guests'),
            },
            !match.untimed && formatItem(record),
            ...tiebreakItems(record, openLive),
            !match.untimed && {
              label: t`Reopen match`,
              detail: t`It leaves Stats until it is ended again`,
              icon: 'reopen',
              onPress: () => acceptedOrTold(run(reopenMatch)) && openLive(),
            },
            {
              label: t`Delete`,
              icon: 'delete',
              destructive: true,
              onPress: askToDelete,
            },
          ]}
        />
      );
  }
}
