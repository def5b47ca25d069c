import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  type RefObject,
} from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useStore, type StoreApi } from 'zustand';
import type { ViewRef } from '../../design-system';
import type { Place } from '../../engine/match/lineup';
import type { Person } from '../../engine/match/queries/people';
import type { Zone } from './dropZones';

/** A slot, a seat or a button: anything that a player can be dropped on. */
export type Spot = {
  key: string;
  place?: Place;
  person?: Person;
  /** What the dragged token says while it is over this spot. */
  caption: string;
  /** For a button. Returns whether the player was accepted. */
  onDrop?: (personId: string) => boolean;
  /** The view that clips it, if it can scroll out of sight. */
  within?: RefObject<ViewRef | null>;
};

export type BoardState = {
  /** The first of two taps. */
  selected?: Spot;
  dragged?: Spot;
  hovered?: Spot;
};

export type Board = {
  state: StoreApi<BoardState>;
  spots: Map<string, Spot & { ref: RefObject<ViewRef | null> }>;
  /** Where the drag began: the court or the bench. Of two fingers, the newer one wins. */
  heldArea: SharedValue<string>;
  fingerX: SharedValue<number>;
  fingerY: SharedValue<number>;
  zones: SharedValue<Zone[]>;
  tap: (key: string) => void;
  /** Forgets a first tap. */
  deselect: () => void;
  /** Picks up whoever is where the finger landed. */
  pickUp: (x: number, y: number) => void;
  drop: (x: number, y: number, isCancelled: boolean) => void;
  /** Ends a drag at once, with nothing recorded. */
  putDown: () => void;
};

export const BoardContext = createContext<Board | undefined>(undefined);

export function useBoard() {
  const board = use(BoardContext);
  if (!board) {
    throw new Error('This belongs inside a LineupBoard.');
  }
  return board;
}

export const useBoardState = <Value>(select: (state: BoardState) => Value) =>
  useStore(useBoard().state, select);

/** Makes a view a spot on the board. Returns the ref to give it. */
export function useSpot(spot: Spot) {
  const { spots } = useBoard();
  const ref = useRef<ViewRef>(null);
  useLayoutEffect(() => {
    spots.set(spot.key, { ...spot, ref });
    return () => {
      spots.delete(spot.key);
    };
  }, [spots, spot]);
  return ref;
}
