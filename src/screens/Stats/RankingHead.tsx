import { msg, t } from '@lingui/core/macro';
import { View } from 'react-native';
import {
  CardMark,
  makeStyles,
  size,
  Text,
  Touchable,
} from '../../design-system';
import { MEASURES, type Measure } from '../../engine/stats/rankings';
import { wordsFor } from '../../i18n/phrases';
import { measureNoun } from '../../presenters/stats';
import { useTableStyles, type TableLayout } from './tableStyles';

const lettersOf = wordsFor({
  goals: msg({ message: 'G', context: 'goals' }),
  assists: msg({ message: 'A', context: 'assists' }),
  saves: msg({ message: 'SV', context: 'saves' }),
  fouls: msg({ message: 'F', context: 'fouls' }),
  minutes: msg({ message: 'MIN', context: 'minutes' }),
  matches: msg({ message: 'MP', context: 'matches played' }),
});

export const rankingKey = () =>
  t`G goals · A assists · SV saves · F fouls · MP matches played`;

function Heading({ measure }: { measure: Measure }) {
  return measure === 'yellows' || measure === 'reds' ? (
    <CardMark card={measure === 'reds' ? 'red' : 'yellow'} />
  ) : (
    <Text variant="eyebrow">{lettersOf(measure)}</Text>
  );
}

type Props = TableLayout & {
  sortedBy: Measure;
  onSort: (measure: Measure) => void;
};

export function RankingHead({ isStacked, sortedBy, onSort }: Props) {
  const table = useTableStyles();
  const styles = useStyles();
  return (
    <View style={[styles.head, !isStacked && table.line]}>
      {!isStacked && (
        <View style={[table.who, table.whoBeside]}>
          <Text variant="eyebrow" color="textSecond">{t`Player`}</Text>
        </View>
      )}
      <View style={[table.figures, !isStacked && table.figuresBeside]}>
        {MEASURES.map(measure => {
          const isSorted = measure === sortedBy;
          return (
            <Touchable
              key={measure}
              repeatable
              label={
                isSorted
                  ? t`Sorted by ${measureNoun(measure)}`
                  : t`Sort by ${measureNoun(measure)}`
              }
              onPress={() => onSort(measure)}
              style={[styles.target, isSorted && table.sorted]}
            >
              <Heading measure={measure} />
              {isSorted && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  head: {
    borderBottomWidth: size.frame,
    borderColor: colors.frame,
    backgroundColor: colors.inset,
  },
  target: {
    flex: 1,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 4,
    backgroundColor: colors.action,
  },
}));
