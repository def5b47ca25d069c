import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import {
  inkFrame,
  makeStyles,
  radius,
  Row,
  size,
  space,
  Stack,
  Text,
  useOverlay,
} from '../design-system';
import { useProgress, type Progress } from '../flows/files/progress';

/** Work that is over sooner would only make the screen flash. */
const UNSEEN_MS = 120;

function Cover({ title, step, share }: Progress) {
  const styles = useStyles();
  const [isSeen, setSeen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSeen(true), UNSEEN_MS);
    return () => clearTimeout(timer);
  }, []);
  useOverlay(noop);
  const percent = Math.round(share * 100);
  return (
    <Portal>
      <View
        style={[StyleSheet.absoluteFill, styles.cover, isSeen && styles.scrim]}
        collapsable={false}
      >
        {isSeen && (
          <Stack
            role="dialog"
            aria-modal
            aria-label={title}
            gap="md"
            style={styles.dialog}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            <View
              accessible
              role="progressbar"
              aria-label={step}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              style={styles.track}
            >
              <View style={[styles.bar, { width: `${percent}%` }]} />
            </View>
            <Row gap="md">
              <Text color="textSecond" style={styles.step}>
                {step}
              </Text>
              <Text variant="figureSmall">{percent}%</Text>
            </Row>
          </Stack>
        )}
      </View>
    </Portal>
  );
}

/** Covers the app while a file is being read or written, so that the data holds still. */
export function ProgressDialog() {
  const progress = useProgress(state => state.progress);
  return progress ? <Cover {...progress} /> : null;
}

const useStyles = makeStyles(colors => ({
  cover: { alignItems: 'center', justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim },
  dialog: {
    ...inkFrame(colors),
    width: '88%',
    maxWidth: 400,
    padding: space.lg + space.xs,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  track: {
    height: 20,
    overflow: 'hidden',
    borderWidth: size.frame,
    borderColor: colors.frame,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  bar: { flex: 1, backgroundColor: colors.action },
  step: { flex: 1 },
}));
