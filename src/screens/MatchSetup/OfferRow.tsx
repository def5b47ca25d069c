import { StyleSheet } from 'react-native';
import {
  Icon,
  size,
  space,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '../../design-system';

type Props = {
  title: string;
  detail: string;
  icon: IconName;
  onPress: () => void;
};

/** A row of the fixture's card that shows only while it would save the coach some work. */
export const OfferRow = ({ title, detail, icon, onPress }: Props) => (
  <Touchable onPress={onPress} style={styles.row}>
    <Stack fill>
      <Text variant="label" color="action">
        {title}
      </Text>
      <Text variant="caption" color="textSecond">
        {detail}
      </Text>
    </Stack>
    <Icon name={icon} size={18} color="action" />
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
});
