import { t } from '@lingui/core/macro';
import { openCorrection } from '../../components/corrections/openCorrection';
import { GuestModal } from '../../components/guests/GuestModal';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { Timeline } from '../../components/Timeline';
import { UndoButton } from '../../components/UndoButton';
import { Menu, Sheet } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Moment } from '../../domain/time';
import { askToEnd } from '../../flows/askToEnd';
import { useRun } from '../../store/matchHooks';
import { AdjustClockSheet } from './AdjustClockSheet';
import { SubSheet } from './SubSheet';
import { useTimeUpQuestion } from './useTimeUpQuestion';

export type LivePanel =
  'menu' | 'clock' | 'log' | { subAt: Moment } | { guestId?: string };

type Props = {
  record: MatchRecord;
  panel: LivePanel | undefined;
  onChange: (panel: LivePanel | undefined) => void;
};

/** Whatever is open over the live screen, apart from the prompts. */
export function LivePanels({ record, panel, onChange }: Props) {
  const matchId = record.match.id;
  const run = useRun(matchId);
  useTimeUpQuestion(matchId);
  const close = () => onChange(undefined);
  const clock = <PromptClock record={record} />;

  switch (panel) {
    case undefined:
      return null;
    case 'clock':
      return <AdjustClockSheet record={record} onClose={close} />;
    case 'log':
      return (
        <Sheet title={t`Event log`} action={clock} onClose={close}>
          <Timeline
            record={record}
            as="log"
            action={<UndoButton matchId={matchId} />}
          />
        </Sheet>
      );
    case 'menu':
      return (
        <Menu
          title={t`Match`}
          action={clock}
          onClose={close}
          items={[
            {
              label: t`Adjust clock`,
              icon: 'clock',
              onPress: () => onChange('clock'),
            },
            {
              label: t`Minutes`,
              icon: 'stats',
              onPress: () => openCorrection(matchId, { of: 'minutes' }),
            },
            {
              label: t`Guests and late arrivals`,
              icon: 'addPerson',
              onPress: () => onChange({}),
            },
            {
              label: t`End period`,
              icon: 'timeout',
              onPress: () => askToEnd(matchId, 'period'),
            },
            {
              label: t`End match`,
              icon: 'stop',
              onPress: () => askToEnd(matchId, 'match'),
            },
          ]}
        />
      );
    default:
      return 'subAt' in panel ? (
        <SubSheet record={record} at={panel.subAt} onClose={close} />
      ) : (
        <GuestModal
          record={record}
          run={run}
          guestId={panel.guestId}
          onClose={close}
        />
      );
  }
}
