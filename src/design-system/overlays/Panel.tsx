import { t } from '@lingui/core/macro';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { inkFrame, makeStyles } from '../themes/theme';
import { lightColors } from '../tokens/colors';
import { radius, size, space } from '../tokens/measures';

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

const Outside = memo(({ onPress }: { onPress: () => void }) => (
  <Touchable
    role="none"
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    style={StyleSheet.absoluteFill}
  />
));

/** The framed panel that sheets and forms share. A tap outside closes it. */
export function Panel({
  title,
  note,
  action,
  footer,
  onClose,
  handle,
  children,
}: PanelProps & { handle?: ReactNode }) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const insets = {
    paddingTop: top + space.sm,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View style={[styles.stage, insets]}>
      <Outside onPress={onClose} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: bottom }]}
      >
        <View style={styles.grip} />
        <Row gap="sm" style={styles.heading}>
          <Row fill wrap style={styles.words}>
            <Text variant="title" role="heading" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="label" color="textSecond" numberOfLines={1}>
              {note}
            </Text>
            {handle}
          </Row>
          {action}
          <IconButton icon="close" label={t`Close`} onPress={onClose} />
        </Row>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

export const { scrim } = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: lightColors.scrim },
});

const useStyles = makeStyles(colors => ({
  stage: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    ...inkFrame(colors),
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readable + 120,
    alignSelf: 'center',
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  grip: {
    width: 40,
    height: 4,
    marginTop: space.xs + 2,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: colors.hairline,
  },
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
