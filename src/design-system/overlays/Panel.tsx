import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormPane } from '../components/FormPane';
import { IconButton } from '../components/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { inkFrame, makeStyles } from '../themes/theme';
import { lightColors } from '../tokens/colors';
import { radius, size, space } from '../tokens/measures';

export const PANEL_WIDTH = size.readable + 120;

export type PanelProps = {
  title: string;
  /** A few words beside the title. */
  note?: ReactNode;
  /** A control beside the close button. */
  action?: ReactNode;
  /** Buttons that stay in view while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/** Closes on a tap, unless that is the second half of the double tap that opened the panel. */
export const Outside = ({ onPress }: { onPress: () => void }) => (
  <Touchable
    role="none"
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    style={StyleSheet.absoluteFill}
  />
);

/** The heading, content and footer that sheets and forms share. */
export function PanelBody({
  title,
  note,
  action,
  footer,
  onClose,
  children,
}: PanelProps) {
  const styles = usePanelStyles();
  const { bottom } = useSafeAreaInsets();
  const heading = (
    <Row gap="sm" style={styles.heading}>
      <Row fill wrap style={styles.words}>
        <Text variant="title" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="label" color="textSecond" numberOfLines={1}>
          {note}
        </Text>
      </Row>
      {action}
      <IconButton icon="close" label={t`Close`} onPress={onClose} />
    </Row>
  );
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.body, { paddingBottom: bottom }]}
    >
      <FormPane
        header={heading}
        footer={footer ? <View style={styles.footer}>{footer}</View> : null}
        style={styles.scroller}
        contentStyle={styles.content}
      >
        {children}
      </FormPane>
    </View>
  );
}

/** A form's frame, at the foot of the space that it is given. */
export function Panel(panel: PanelProps) {
  const styles = usePanelStyles();
  const { top, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top + space.sm,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.stage, insets]}>
      <Outside onPress={panel.onClose} />
      <View style={[styles.frame, styles.panel]}>
        <PanelBody {...panel} />
      </View>
    </View>
  );
}

export const { scrim } = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: lightColors.scrim },
});

export const usePanelStyles = makeStyles(colors => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  frame: {
    ...inkFrame(colors),
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: PANEL_WIDTH,
    alignSelf: 'center',
    paddingTop: space.xs,
  },
  body: { flexShrink: 1 },
  heading: { minHeight: 52, paddingLeft: space.lg, paddingRight: space.xs },
  words: {
    columnGap: space.sm,
    paddingVertical: space.sm,
    alignItems: 'baseline',
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, padding: space.lg, paddingTop: space.sm + 2 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md + 1,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
