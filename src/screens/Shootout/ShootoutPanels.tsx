import { t } from '@lingui/core/macro';
import { GuestModal } from '../../components/guests/GuestModal';
import { TotalsForm } from '../../components/penalties/TotalsForm';
import { Menu, Sheet } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Shootout } from '../../domain/shootout';
import type { RunCommand } from '../../engine/match/commands/command';
import { removePenalties } from '../../engine/match/commands/tiebreak';
import { standingOf } from '../../engine/shootout/standing';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { askToEnd } from '../../flows/askToEnd';
import { KickEditor } from './KickEditor';
import { useOrderChoice } from './useOrderChoice';

export type ShootoutPanel =
  'menu' | 'order' | 'totals' | 'guests' | { kickIndex: number };

type Props = {
  record: MatchRecord;
  shootout: Shootout;
  run: RunCommand;
  panel: ShootoutPanel;
  onChange: (panel: ShootoutPanel | undefined) => void;
};

/** The shoot-out's menu, and whatever else opens over it. */
export function ShootoutPanels(props: Props) {
  const { record, shootout, run, panel, onChange } = props;
  const onClose = () => onChange(undefined);
  const order = useOrderChoice(
    shootout,
    command => acceptedOrTold(run(command)) && onClose(),
  );

  switch (panel) {
    case 'menu':
      return (
        <Menu
          title={t`Penalties`}
          onClose={onClose}
          items={[
            {
              label: t`Type the totals`,
              detail: t`The score alone, without the kicks`,
              icon: 'edit',
              onPress: () => onChange('totals'),
            },
            {
              label: t`Order of kicks`,
              detail: t`Who kicks first, and five or three each`,
              icon: 'swap',
              onPress: () => onChange('order'),
            },
            {
              label: t`Guests and late arrivals`,
              icon: 'addPerson',
              onPress: () => onChange('guests'),
            },
            {
              label: t`End match`,
              icon: 'stop',
              onPress: () => askToEnd(record.match.id, 'match'),
            },
            {
              label: t`Remove the shoot-out`,
              detail: t`Goes back to the match. Undo brings it back`,
              icon: 'delete',
              destructive: true,
              onPress: () => acceptedOrTold(run(removePenalties)),
            },
          ]}
        />
      );
    case 'order':
      return (
        <Sheet title={t`Order of kicks`} footer={order.keys} onClose={onClose}>
          {order.body}
        </Sheet>
      );
    case 'totals':
      return <TotalsForm match={record.match} run={run} onClose={onClose} />;
    case 'guests':
      return <GuestModal record={record} run={run} onClose={onClose} />;
    default: {
      const kick = standingOf(shootout).taken[panel.kickIndex];
      return (
        kick && (
          <KickEditor
            record={record}
            kick={kick}
            isLast={kick.index === shootout.kicks.length - 1}
            run={run}
            onClose={onClose}
          />
        )
      );
    }
  }
}
