import mapValues from 'lodash/mapValues';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, type Space } from '../tokens/measures';

type Props = ViewProps & {
  gap?: Space;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
};

/** Children one above the other. */
export function Stack({ gap, fill, style, ...props }: Props) {
  return (
    <View {...props} style={[gap && gaps[gap], fill && styles.fill, style]} />
  );
}

type RowProps = Props & { wrap?: boolean; align?: 'top' | 'stretch' };

/** Children side by side, centred on each other unless aligned otherwise. */
export function Row({ gap, fill, wrap, align, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gap && gaps[gap],
        fill && styles.fill,
        wrap && styles.wrap,
        align && styles[align],
        style,
      ]}
    />
  );
}

const gaps = StyleSheet.create(mapValues(space, gap => ({ gap })));
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});
