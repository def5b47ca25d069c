import { StyleSheet } from 'react-native';
import { Icon, Key, Row, useLayout } from '../../design-system';
import { kickOutcome } from '../../presenters/penalties';

export function KickKeys({ onKick }: { onKick: (scored: boolean) => void }) {
  const style = [styles.key, useLayout().isTablet && styles.tall];
  return (
    <Row gap="md">
      <Key
        large
        label={kickOutcome(false)}
        mark={<Icon name="close" />}
        onPress={() => onKick(false)}
        style={style}
      />
      <Key
        large
        label={kickOutcome(true)}
        tone="primary"
        mark={<Icon name="check" color="onAction" />}
        onPress={() => onKick(true)}
        style={style}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { flex: 1, minHeight: 58 },
  tall: { minHeight: 84 },
});
