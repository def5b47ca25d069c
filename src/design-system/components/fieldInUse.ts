import {
  createContext,
  createRef,
  type ComponentRef,
  type RefObject,
} from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import type { ViewRef } from '../primitives/Touchable';
import { space } from '../tokens/measures';

type FieldRef = RefObject<ViewRef | null>;
type Fields = Record<'enter' | 'leave', (field: FieldRef) => void>;
type Span = { top: number; height: number };

/** How a text field tells the pane around it that it has the keyboard. */
export const FieldInUse = createContext<Fields | undefined>(undefined);

/** The least scrolling that shows a field with a little room around it, or else its start. */
function topShowing(field: Span, view: Span) {
  const room = Math.min(space.sm, Math.max(view.height - field.height, 0) / 2);
  const lowest = field.top + field.height + room - view.height;
  return Math.max(Math.min(Math.max(view.top, lowest), field.top - room), 0);
}

/** Keeps the field in use in view, with its label and its error, as the space for it changes. */
export function followFieldInUse() {
  const ref = createRef<ComponentRef<typeof ScrollView>>();
  const view = { top: 0, height: 0 };
  let inUse: FieldRef | undefined;

  function reveal() {
    const content = inUse && ref.current?.getInnerViewRef();
    if (content) {
      inUse?.current?.measureLayout(content, (_x, top, _width, height) => {
        const y = topShowing({ top, height }, view);
        if (y !== view.top) {
          ref.current?.scrollTo({ y, animated: false });
        }
      });
    }
  }

  const fields: Fields = {
    enter(field) {
      inUse = field;
      reveal();
    },
    leave(field) {
      inUse = inUse === field ? undefined : inUse;
    },
  };
  const handlers: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      view.top = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      view.height = nativeEvent.layout.height;
      reveal();
    },
    onContentSizeChange: reveal,
  };
  return { fields, scrollerProps: { ...handlers, ref } };
}
