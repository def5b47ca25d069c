import { makeMutable, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';
import { forgetTap, spring } from '../../design-system';
import { SECOND, type Moment } from '../../domain/time';
import type { Place } from '../../engine/match/lineup';
import { deviceTime } from '../../store/matches';
import type { Board, BoardState, Spot } from './boardContext';
import { visiblePart, zoneAt, type Zone } from './dropZones';

/** The dragged token rides this far above the finger. */
export const LIFT = 56;

// Slots have open floor around them. A near miss must not reach a button and record an event.
const SLOT_REACH = 28;
const SEAT_REACH = 4;

/** A first tap lapses, so that a stray one cannot cause a change much later. */
const SELECTION_MS = 15 * SECOND;

type Rules = {
  /** Each says why it refuses, and returns whether it went ahead. */
  move: (from: Place, to: Place, at?: Moment) => boolean;
  maySelect: (personId: string) => boolean;
  /** Where the match stands at this time on the device. */
  momentAt: (time: number) => Moment;
};

const isSeat = (spot?: Spot) => spot?.place !== undefined && !spot.place.slot;

/** What taps and drags do on the board. Both end in `rules.move`. */
export function createBoard(rules: Rules): Board {
  const state = createStore<BoardState>(() => ({}));
  const spots: Board['spots'] = new Map();
  const heldArea = makeMutable('');
  const fingerX = makeMutable(0);
  const fingerY = makeMutable(0);
  const zones = makeMutable<Zone[]>([]);
  let measured: Zone[] = [];
  // The release that ends a drag can also arrive as a press on the same spot.
  let releasedKey: string | undefined;
  let firstTap: { time: number; at: Moment } | undefined;
  let lapse: ReturnType<typeof setTimeout> | undefined;

  function deselect() {
    clearTimeout(lapse);
    if (state.getState().selected) {
      state.setState({ selected: undefined });
    }
  }

  function tap(key: string) {
    const time = deviceTime();
    // No timer runs while the phone sleeps.
    const isFresh = firstTap && time - firstTap.time < SELECTION_MS;
    const selected = isFresh ? state.getState().selected : undefined;
    const spot = spots.get(key);
    deselect();
    if (!spot?.place || key === selected?.key || key === releasedKey) {
      return;
    }
    const isExchange =
      selected &&
      (selected.person || spot.person) &&
      !(isSeat(selected) && isSeat(spot));
    if (isExchange && selected.place) {
      rules.move(selected.place, spot.place, firstTap?.at);
    } else if (!spot.person || rules.maySelect(spot.person.id)) {
      firstTap = { time, at: rules.momentAt(time) };
      lapse = setTimeout(deselect, SELECTION_MS);
      state.setState({ selected: spot });
    }
  }

  function pickUp(x: number, y: number) {
    const inView = [...spots.values()].flatMap(spot => {
      const frame = spot.ref.current?.getBoundingClientRect();
      const visible =
        frame &&
        visiblePart(frame, spot.within?.current?.getBoundingClientRect());
      const reach = spot.place?.slot ? SLOT_REACH : SEAT_REACH;
      return visible ? { ...visible, key: spot.key, reach } : [];
    });
    // Between two seats, a finger could mean either.
    const touched = inView.map(zone => ({
      ...zone,
      reach: zone.reach - SEAT_REACH,
    }));
    const dragged = spots.get(zoneAt(touched, x, y)?.key ?? '');
    if (!dragged?.person) {
      return putDown();
    }
    measured = inView.filter(
      ({ key }) =>
        key === dragged.key || !(isSeat(dragged) && isSeat(spots.get(key))),
    );
    zones.set(measured);
    forgetTap();
    state.setState({ dragged, selected: undefined, hovered: undefined });
  }

  function putDown() {
    zones.set([]);
    state.setState({ dragged: undefined, hovered: undefined });
  }

  function springBack(home: Zone) {
    fingerX.set(withSpring(home.x + home.width / 2, spring));
    fingerY.set(
      withSpring(home.y + home.height / 2 + LIFT, spring, hasArrived => {
        if (hasArrived) {
          scheduleOnRN(putDown);
        }
      }),
    );
  }

  function isAccepted({ key, place, person }: Spot, target: Spot | undefined) {
    if (!target || target.key === key || !place || !person) {
      return false;
    }
    return target.place
      ? rules.move(place, target.place)
      : target.onDrop?.(person.id);
  }

  function drop(x: number, y: number, isCancelled: boolean) {
    const { dragged } = state.getState();
    const zone = isCancelled ? undefined : zoneAt(measured, x, y);
    const home = measured.find(({ key }) => key === dragged?.key);
    zones.set([]);
    releasedKey = dragged?.key;
    setTimeout(() => (releasedKey = undefined));
    if (dragged && home && !isAccepted(dragged, zone && spots.get(zone.key))) {
      springBack(home);
    } else {
      putDown();
    }
  }

  return {
    state,
    spots,
    heldArea,
    fingerX,
    fingerY,
    zones,
    tap,
    deselect,
    pickUp,
    drop,
    putDown,
  };
}
