import { plural, t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import {
  GuestTag,
  LinkButton,
  ListCard,
  Row,
  Section,
  size,
  space,
  Stack,
  Text,
  TickBox,
} from '../../design-system';
import type { Attendee } from '../../engine/results/attendance';
import {
  creditsOf,
  goalsWithoutScorers,
  stepCredit,
  stepOwnGoals,
  toggleCard,
  type Scoresheet,
  type SheetChange,
} from '../../engine/results/scoresheet';
import { nameInText, spokenPerson } from '../../presenters/people';
import { CardToggles } from './CardToggles';
import { Counter } from './Counter';

export type Counted = 'goals' | 'assists' | 'cards';

type SheetProps = {
  sheet: Scoresheet;
  counted: Counted;
  onChange: (change: SheetChange) => void;
};

function CreditControl({
  sheet,
  counted,
  onChange,
  person,
}: SheetProps & { person: Attendee }) {
  const name = nameInText(person);
  const credits = creditsOf(sheet, person.id);
  if (counted === 'cards') {
    return (
      <CardToggles
        name={name}
        credits={credits}
        onToggle={card => onChange(toggleCard(person.id, card))}
      />
    );
  }
  const isGoals = counted === 'goals';
  return (
    <Counter
      value={credits[counted]}
      decrease={
        isGoals
          ? t`One goal fewer for ${name}`
          : t`One assist fewer for ${name}`
      }
      increase={
        isGoals ? t`One goal more for ${name}` : t`One assist more for ${name}`
      }
      onStep={by => onChange(stepCredit(person.id, counted, by))}
    />
  );
}

type Props = SheetProps & {
  attendees: Attendee[];
  onTick: (personId: string) => void;
  onAddGuest: () => void;
};

export function WhoPlayed({ attendees, onTick, onAddGuest, ...props }: Props) {
  const { sheet, counted, onChange } = props;
  return (
    <Section
      title={plural(goalsWithoutScorers(sheet), {
        0: 'Who played',
        one: '# goal has no scorer',
        other: '# goals have no scorer',
      })}
      action={
        <LinkButton label={t`Add guest`} icon="add" onPress={onAddGuest} />
      }
    >
      <ListCard>
        {attendees.map(person => {
          const ink = person.hasPlayed ? 'text' : 'textSecond';
          return (
            <Row key={person.playerId ?? person.id} style={styles.row}>
              <TickBox
                label={spokenPerson(person, undefined)}
                value={person.hasPlayed}
                onChange={() => onTick(person.id)}
                style={styles.person}
              >
                <Text
                  variant="figure"
                  color={ink}
                  align="center"
                  style={styles.number}
                >
                  {person.number ?? '–'}
                </Text>
                <Row fill wrap style={styles.name}>
                  <Text variant="name" color={ink} numberOfLines={1}>
                    {person.shortName}
                  </Text>
                  {person.isGuest && <GuestTag />}
                </Row>
              </TickBox>
              {person.hasPlayed && <CreditControl {...props} person={person} />}
            </Row>
          );
        })}
        {counted === 'goals' && (
          <Row gap="sm" style={[styles.row, styles.ownGoals]}>
            <Stack fill>
              <Text
                variant="name"
                color="textSecond"
              >{t`Their own goals`}</Text>
            </Stack>
            <Counter
              value={sheet.ownGoals}
              decrease={t`One own goal fewer`}
              increase={t`One own goal more`}
              onStep={by => onChange(stepOwnGoals(by))}
            />
          </Row>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.control + space.sm, paddingRight: space.xs },
  person: { flex: 1, paddingRight: space.xs },
  number: { minWidth: 28 },
  name: { columnGap: space.xs },
  ownGoals: { paddingLeft: space.md },
});
