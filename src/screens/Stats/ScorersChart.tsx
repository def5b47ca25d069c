import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import {
  Card,
  Section,
  size,
  space,
  Text,
  Touchable,
} from '../../design-system';
import { topScorers, type SeasonLine } from '../../engine/stats/rankings';
import { spokenList } from '../../i18n/phrases';
import { figureInWords } from '../../presenters/stats';
import { Bar } from './Bar';

type Props = {
  players: SeasonLine[];
  places: number;
  onOpen: (playerId: string) => void;
};

export function ScorersChart({ players, places, onOpen }: Props) {
  const scorers = topScorers(players, places);
  const most = scorers[0]?.goals;
  return (
    <Section title={t`Top scorers`}>
      {most ? (
        <Card style={styles.chart}>
          {scorers.map(({ playerId, name, shortName, goals }, place) => (
            <Touchable
              key={place}
              testID="scorer"
              label={spokenList(name, figureInWords(goals, 'goals'))}
              onPress={() => onOpen(playerId)}
              style={styles.row}
            >
              <Text variant="label" numberOfLines={2} style={styles.name}>
                {shortName}
              </Text>
              <Bar
                count={goals}
                most={most}
                color={goals === most ? 'signal' : 'action'}
              />
            </Touchable>
          ))}
        </Card>
      ) : (
        <Card>
          <Text color="textSecond">{t`No squad player scored in these matches.`}</Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { paddingVertical: 2 },
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  name: { width: 88 },
});
