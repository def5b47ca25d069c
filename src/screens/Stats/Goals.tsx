import { t } from '@lingui/core/macro';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SpellList } from '../../components/SpellList';
import { Card, Row, Section, space, Text } from '../../design-system';
import type { StatsOverview } from '../../engine/stats/overview';
import { goalsByBand } from '../../engine/stats/teamPlay';
import {
  bandInWords,
  bandName,
  goalsWithoutTimeNote,
  seasonUnevenRows,
} from '../../presenters/season/teamPlay';
import { Bar } from './Bar';
import { Note } from './Note';

/** When the goals came, and how uneven play went. */
export const Goals = memo(({ overview }: { overview: StatsOverview }) => {
  const { bands, most, withoutTime } = goalsByBand(overview);
  return (
    <>
      <Section title={t`Goals in each five minutes`}>
        <Card style={styles.chart}>
          <Row aria-hidden style={styles.sides}>
            <Text
              variant="eyebrow"
              color="action"
              align="right"
              style={styles.side}
            >
              {t({ message: 'For', context: 'goals' })}
            </Text>
            <Text variant="eyebrow" color="textSecond" style={styles.side}>
              {t({ message: 'Against', context: 'goals' })}
            </Text>
          </Row>
          {bands.map((band, index) => (
            <Row
              key={index}
              testID="goal-band"
              accessible
              role="img"
              aria-label={bandInWords(band)}
            >
              <Bar
                count={band.goals.for}
                most={most}
                color="action"
                leftwards
              />
              <Text
                variant="time"
                color="textSecond"
                align="center"
                style={styles.minutes}
              >
                {bandName(band)}
              </Text>
              <Bar count={band.goals.against} most={most} color="textSecond" />
            </Row>
          ))}
        </Card>
        <Note text={goalsWithoutTimeNote(withoutTime)} />
      </Section>
      <SpellList
        title={t`Uneven play`}
        rows={seasonUnevenRows(overview)}
        rowTestID="season-uneven"
      />
    </>
  );
});

const MINUTES_WIDTH = 68;

const styles = StyleSheet.create({
  chart: { gap: space.xs + 2 },
  sides: { gap: MINUTES_WIDTH },
  side: { flex: 1 },
  minutes: { width: MINUTES_WIDTH },
});
