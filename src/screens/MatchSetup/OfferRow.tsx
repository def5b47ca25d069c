import { StyleSheet } from 'react-native';
import {
  Icon,
  space,
  Stack,
  Text,
  Touchable,
  type IconName,
} from '../../design-system';
import { fixtureRow } from './fixtureRow';

type Props = {
  title: string;
  detail: string;
  icon: IconName;
  onPress: () => void;
};

/** A row of the fixture's card that shows only while it would save the coach some work. */
export const OfferRow = ({ title, detail, icon, onPress }: Props) => (
  <Touchable onPress={onPress} style={[fixtureRow, styles.padded]}>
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

const styles = StyleSheet.create({ padded: { paddingVertical: space.xs } });
