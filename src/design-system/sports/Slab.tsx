import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../themes/theme';
import { radius, space } from '../tokens/measures';

/** The black block that carries a score. Text on it is `onSlab` or `onSlabSecond`. */
export function Slab({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.slab, style]} />;
}

const useStyles = makeStyles(colors => ({
  slab: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.slabEdge,
    borderRadius: radius.card,
    backgroundColor: colors.slab,
  },
}));
