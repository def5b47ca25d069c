import { useState } from 'react';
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

/** Less room would show only a letter or two. */
const LEAST_ROOM = 40;

function Detail({ text }: { text: string }) {
  const [hasRoom, setHasRoom] = useState(true);
  return (
    <View
      onLayout={({ nativeEvent }) =>
        setHasRoom(nativeEvent.layout.width >= LEAST_ROOM)
      }
      style={styles.leftOver}
    >
      {hasRoom && (
        <Text
          {...ONE_LINE}
          testID="latest-detail"
          variant="time"
          color="textSecond"
        >
          {text}
        </Text>
      )}
    </View>
  );
}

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
        {detail && isRoomy ? <Detail text={detail} /> : null}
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
  leftOver: { flex: 1 },
});
