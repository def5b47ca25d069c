import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastSpot } from '../overlays/ToastView';
import { useIsOverlayOpen, useUnlessCovered } from '../overlays/useOverlay';
import { makeStyles } from '../themes/theme';
import { useIsCramped } from '../themes/useIsCramped';
import { size, space } from '../tokens/measures';
import { FormPane } from './FormPane';

type Props = {
  header?: ReactNode;
  /** Buttons that stay in view, above the keyboard. */
  footer?: ReactNode;
  /** A tab bar lies below, and keeps clear of the home bar itself. */
  aboveTabs?: boolean;
  /** Keeps a form or prose to a readable width. */
  narrow?: boolean;
  /**
   * Off for content that scrolls by itself, which then pads itself too.
   * The header and footer then make way while the keyboard leaves no room.
   */
  scrolls?: boolean;
  children: ReactNode;
};

/** The keyboard of a form that lies over the page leaves the page as it is. */
function AboveKeyboard({
  offset,
  children,
}: {
  offset: number;
  children: ReactNode;
}) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!useIsOverlayOpen()}
      keyboardVerticalOffset={offset}
      style={useStyles().page}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** A page that stays clear of the system's bars and the keyboard. */
export function Screen({
  header,
  footer,
  aboveTabs,
  narrow,
  scrolls = true,
  children,
}: Props) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: aboveTabs ? undefined : bottom,
  };
  const isCramped = useUnlessCovered(useIsCramped());
  const width = narrow && styles.narrow;
  const toasts = <ToastSpot edge="bottom" />;
  const buttons = footer ? (
    <View style={styles.footer}>
      <View style={[styles.buttons, width]}>{footer}</View>
    </View>
  ) : null;
  return (
    <AboveKeyboard offset={aboveTabs ? 0 : -bottom}>
      <View style={[styles.fill, insets]}>
        {scrolls ? (
          <FormPane
            header={header}
            footer={buttons}
            atFoot={toasts}
            contentStyle={[styles.content, width]}
          >
            {children}
          </FormPane>
        ) : (
          <>
            {!isCramped && header}
            <View style={styles.fill}>
              {children}
              {toasts}
            </View>
            {!isCramped && buttons}
          </>
        )}
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: {
    gap: space.md,
    padding: space.lg,
    paddingTop: space.md,
  },
  narrow: { width: '100%', maxWidth: size.readable, alignSelf: 'center' },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  buttons: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm + 2,
    paddingBottom: space.md + 1,
  },
}));
