import { StyleSheet, View } from 'react-native';
import { EventMark } from '../../components/Timeline/EventMark';
import {
  GuestTag,
  Row,
  size,
  Stack,
  Text,
  Touchable,
  useLayout,
} from '../../design-system';
import type { TimelineRow } from '../../presenters/timeline';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 };

type Props = {
  kind?: TimelineRow['kind'];
  minute?: number;
  title: string;
  isGuest?: boolean;
  /** Takes what room the title leaves. */
  detail?: string;
  /** A phone then has room for the title alone. */
  isBesideOffer?: boolean;
  /** The second line: what a tap here does, or else what to do next. */
  link?: string;
  advice?: string;
  hint?: string;
  onPress?: () => void;
};

/** The two lines at the start of the strip. */
export function StripLines(props: Props) {
  const { kind, minute, title, isGuest, detail, link, advice, onPress } = props;
  const isRoomy = useLayout().isTablet || !props.isBesideOffer;
  const lines = (
    <>
      <Row gap="xs">
        {kind && <EventMark kind={kind} />}
        <Text {...ONE_LINE} variant="name" style={styles.title}>
          {minute && isRoomy ? `${minute}′ ${title}` : title}
        </Text>
        {isGuest && <GuestTag />}
        {detail && isRoomy ? (
          <View style={styles.leftOver}>
            <View style={styles.line} />
            <Text
              {...ONE_LINE}
              testID="latest-detail"
              variant="time"
              color="textSecond"
              style={styles.detail}
            >
              {detail}
            </Text>
          </View>
        ) : null}
      </Row>
      <Text
        {...ONE_LINE}
        variant={link ? 'nameSmall' : 'caption'}
        color={link ? 'action' : 'textSecond'}
      >
        {link ?? advice}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityHint={props.hint}
      onPress={onPress}
      style={styles.lines}
    >
      {lines}
    </Touchable>
  ) : (
    <Stack style={styles.lines}>{lines}</Stack>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, height: size.touch, justifyContent: 'center' },
  title: { fontSize: 15, lineHeight: 18 },
  // With room for only a letter or two, the detail wraps out of sight.
  leftOver: {
    flex: 1,
    height: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    overflow: 'hidden',
  },
  line: { width: 1, height: 20 },
  detail: { flexGrow: 1, flexShrink: 0, flexBasis: 40 },
});
