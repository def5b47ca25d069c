import { useEffect } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { makeStyles, solidShadow } from '../themes/theme';
import { radius, size, space } from '../tokens/measures';
import { useToast, type Toast } from './toast';

const readingTimeMs = (message: string) => 2500 + message.length * 45;

/** It never takes a touch. */
export function ToastView({ message, isError }: Toast) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + useToast(state => state.offset);
  useEffect(() => {
    const timer = setTimeout(
      () => useToast.setState({ toast: undefined }),
      readingTimeMs(message),
    );
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <Portal>
      <View style={[styles.lane, { top }]}>
        <Row
          role="alert"
          gap="sm"
          style={[styles.toast, isError && styles.error]}
        >
          <Icon name={isError ? 'warning' : 'check'} color="ink" />
          <Text variant="name" color="ink" style={styles.message}>
            {message}
          </Text>
        </Row>
      </View>
    </Portal>
  );
}

const useStyles = makeStyles(colors => ({
  lane: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...solidShadow(colors.ink),
    width: '100%',
    maxWidth: 420,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderWidth: size.frame,
    borderColor: colors.ink,
    borderRadius: radius.control,
    backgroundColor: colors.paper,
  },
  error: { backgroundColor: colors.alarm },
  message: { flexShrink: 1 },
}));
