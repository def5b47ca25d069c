import {
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type Ref,
} from 'react';
import type { PlayerEntry } from '../../components/prompts/PlayerEventKey';
import {
  momentNow,
  usePlayerEntry,
} from '../../components/prompts/usePlayerEntry';
import type { MatchRecord } from '../../domain/match';
import type { Moment } from '../../domain/time';
import { LivePanels, type LivePanel } from './LivePanels';
import { SubSheet } from './SubSheet';

type Controls = PlayerEntry & {
  show: (panel: LivePanel) => void;
  showSub: () => void;
};

/** Lasting handlers that open the overlays, so that the screen under them is not redrawn. */
export function useOverlayControls() {
  const ref = useRef<Controls>(null);
  const open = useMemo(() => {
    const show = (panel: LivePanel) => ref.current?.show(panel);
    const entry: PlayerEntry = {
      ask: type => ref.current?.ask(type),
      enter: happening => Boolean(ref.current?.enter(happening)),
    };
    return {
      entry,
      sub: () => ref.current?.showSub(),
      menu: () => show('menu'),
      clock: () => show('clock'),
      log: () => show('log'),
      guest: (guestId?: string) => show({ guestId }),
    };
  }, []);
  return [ref, open] as const;
}

type Props = { record: MatchRecord; ref: Ref<Controls> };

/** Everything that opens over the live screen. */
export function LiveOverlays({ record, ref }: Props) {
  const { prompt, ...entry } = usePlayerEntry(record);
  const [panel, show] = useState<LivePanel>();
  const [subAt, setSubAt] = useState<Moment>();
  const closeSub = useCallback(() => setSubAt(undefined), []);
  useImperativeHandle(ref, () => ({
    ...entry,
    show,
    showSub: () => setSubAt(subAt ?? momentNow(record.match.id)),
  }));
  return (
    <>
      {prompt}
      {subAt && <SubSheet record={record} at={subAt} onClose={closeSub} />}
      <LivePanels record={record} panel={panel} onChange={show} />
    </>
  );
}
