import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Row, Section, space, Text } from '../../design-system';
import type { Legend } from '../../presenters/charts/drawing';
import { ChartDrawing } from './ChartDrawing';

type Props = {
  title: string;
  /** What a screen reader says in place of the chart. */
  summary: string;
  legend: Legend;
  children: ReactNode;
};

export function ChartCard({ title, summary, legend, children }: Props) {
  return (
    <Section title={title}>
      <Card
        accessible
        role="img"
        aria-label={`${title}. ${summary}`}
        style={styles.card}
      >
        {children}
        <Row gap="lg" style={styles.legend}>
          {legend.map(({ label, sample }, index) => (
            <Row key={index} gap="xs" style={styles.key}>
              <Row>
                <ChartDrawing {...sample} />
              </Row>
              <Text variant="nameSmall" color="textSecond" numberOfLines={1}>
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  legend: { justifyContent: 'center' },
  key: { flexShrink: 1 },
});
