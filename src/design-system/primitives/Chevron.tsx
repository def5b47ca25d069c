import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../themes/theme';
import { size, space } from '../tokens/measures';

/** Two borders cost far less than an icon, where many appear at once. */
export const Chevron = memo(({ points }: { points: 'onward' | 'down' }) => {
  const styles = useStyles();
  return <View style={[styles.corner, styles[points]]} />;
});

const useStyles = makeStyles(colors => ({
  corner: { borderTopWidth: size.frame, borderRightWidth: size.frame },
  onward: {
    width: 9,
    height: 9,
    marginRight: space.sm,
    borderColor: colors.textSecond,
    transform: [{ rotate: '45deg' }],
  },
  down: {
    width: 8,
    height: 8,
    marginTop: -3,
    marginHorizontal: space.xs,
    borderColor: colors.text,
    transform: [{ rotate: '135deg' }],
  },
}));
