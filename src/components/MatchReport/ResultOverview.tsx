import { t } from '@lingui/core/macro';
import times from 'lodash/times';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CardMark,
  GuestTag,
  Icon,
  ListCard,
  ListRow,
  Row,
  Section,
  Text,
} from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { playerLines } from '../../engine/match/queries/playerLines';
import { spokenList } from '../../i18n/phrases';
import {
  creditRows,
  untimedNote,
  type CreditRow,
} from '../../presenters/results';
import { figureInWords } from '../../presenters/stats';
import { usePeople } from '../../store/matchHooks';
import { Columns } from '../Columns';
import { Details } from './Details';
import { useReportLayout } from './useReportLayout';

type LineProps = Omit<CreditRow, 'count'> & {
  spoken: string;
  children: ReactNode;
};

function Line({ title, person, spoken, children }: LineProps) {
  return (
    <ListRow
      title={title}
      titleColor={person ? 'text' : 'textSecond'}
      tags={person?.isGuest && <GuestTag />}
      leading={
        <Text
          variant="figureSmall"
          color="textSecond"
          align="center"
          style={styles.number}
        >
          {person?.number ?? '–'}
        </Text>
      }
      trailing={
        <Row gap="xs" accessible role="img" aria-label={spoken}>
          {children}
        </Row>
      }
    />
  );
}

/** The overview of a match that nobody timed: who did what, in no order of play. */
export function ResultOverview({ record }: { record: MatchRecord }) {
  const people = usePeople(record);
  const rows = creditRows(record, people);
  const booked = playerLines(record, people).filter(
    ({ yellows, reds }) => yellows + reds > 0,
  );
  const linesOf = (key: keyof typeof rows) =>
    rows[key].map(({ count, ...row }) => (
      <Line
        {...row}
        key={row.person?.id ?? row.title}
        spoken={figureInWords(count, key)}
      >
        {key === 'goals' && <Icon name="goal" size={20} color="action" />}
        <Text variant="figure" align="right" style={styles.count}>
          {count}
        </Text>
      </Line>
    ));
  return (
    <Columns
      beside={useReportLayout().hasTwoColumns}
      first={
        <>
          <Section title={t`Goals`}>
            <ListCard>
              {rows.goals.length === 0 && (
                <ListRow title={t`No goals`} titleColor="textSecond" />
              )}
              {linesOf('goals')}
            </ListCard>
          </Section>
          {rows.assists.length > 0 && (
            <Section title={t`Assists`}>
              <ListCard>{linesOf('assists')}</ListCard>
            </Section>
          )}
        </>
      }
      second={
        <>
          {booked.length > 0 && (
            <Section title={t`Cards`}>
              <ListCard>
                {booked.map(({ person, yellows, reds }) => (
                  <Line
                    key={person.id}
                    title={person.name}
                    person={person}
                    spoken={spokenList(
                      yellows > 0 && figureInWords(yellows, 'yellows'),
                      reds > 0 && figureInWords(reds, 'reds'),
                    )}
                  >
                    {times(yellows, at => (
                      <CardMark key={at} card="yellow" />
                    ))}
                    {reds > 0 && <CardMark card="red" />}
                  </Line>
                ))}
              </ListCard>
            </Section>
          )}
          <Details match={record.match} />
          <Text variant="caption" color="textSecond">
            {untimedNote()}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 24 },
  count: { minWidth: 16 },
});
