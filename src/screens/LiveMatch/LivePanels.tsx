import { t } from '@lingui/core/macro';
import { GuestModal } from '../../components/guests/GuestModal';
import { EditDetailsModal } from '../../components/MatchDetails/EditDetailsModal';
import { PromptClock } from '../../components/prompts/ClockToggle';
import { RedoButton } from '../../components/RedoButton';
import { Timeline } from '../../components/Timeline';
import { UndoButton } from '../../components/UndoButton';
import { Row, Sheet } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import type { Moment } from '../../domain/time';
import { useRun } from '../../store/matchHooks';
import { LiveMenu } from './LiveMenu';
import { SetClockForm } from './SetClockForm';
import { SubSheet } from './SubSheet';
import { useTimeUpQuestion } from './useTimeUpQuestion';

export type LivePanel =
  | 'menu'
  | 'clock'
  | 'details'
  | 'log'
  | { subAt: Moment }
  | { guestId?: string };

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

  switch (panel) {
    case undefined:
      return null;
    case 'clock':
      return <SetClockForm record={record} onClose={close} />;
    case 'log':
      return (
        <Sheet
          title={t`Event log`}
          action={<PromptClock record={record} />}
          onClose={close}
        >
          <Timeline
            record={record}
            as="log"
            action={
              <Row gap="xs">
                <RedoButton record={record} />
                <UndoButton matchId={matchId} />
              </Row>
            }
          />
        </Sheet>
      );
    case 'menu':
      return <LiveMenu record={record} onOpen={onChange} onClose={close} />;
    case 'details':
      return <EditDetailsModal match={record.match} onClose={close} />;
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
