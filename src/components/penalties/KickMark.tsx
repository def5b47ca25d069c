import { View } from 'react-native';
import { Icon, makeStyles, radius } from '../../design-system';

type Props = { scored: boolean; size: number };

/** A green tick or a red cross. Whatever holds it carries the words. */
export function KickMark({ scored, size }: Props) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.mark,
        scored ? styles.scored : styles.missed,
        { width: size, height: size },
      ]}
    >
      <Icon name={scored ? 'check' : 'close'} size={size * 0.6} color="white" />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  scored: { backgroundColor: colors.win },
  missed: { backgroundColor: colors.loss },
}));
