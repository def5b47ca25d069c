import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import {
  ListCard,
  Row,
  Section,
  size,
  space,
  Stack,
  Text,
} from '../../design-system';
import type { Match } from '../../domain/match';
import { matchFacts } from '../../presenters/matchFacts';

export function Details({ match }: { match: Match }) {
  return (
    <Section title={t`Details`}>
      <ListCard>
        {matchFacts(match).map(({ label, value }) => (
          <Row key={label} gap="md" style={styles.fact}>
            <Text variant="label" color="textSecond">
              {label}
            </Text>
            <Text variant="name" align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
        {match.notes ? (
          <Stack gap="xs" style={styles.fact}>
            <Text variant="label" color="textSecond">{t`Notes`}</Text>
            <Text selectable>{match.notes}</Text>
          </Stack>
        ) : null}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: size.touch,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  value: { flex: 1 },
});
