import { StyleSheet } from 'react-native';
import {
  ListCard,
  Row,
  Section,
  space,
  Stack,
  Text,
} from '../../design-system';

const STEPS = [
  {
    title: 'Pick your five',
    text: 'Open your team and tap New match. Name the opponent, then drag or tap five players into the diamond. Add guest brings in someone for this match only.',
  },
  {
    title: 'Run the clock',
    text: 'Start and pause it with the hall’s clock. Minutes on court count only while it runs, and it carries on if you lock the phone.',
  },
  {
    title: 'Record what happens',
    text: 'Tap Goal, Foul, Save or a card, then the player. Or drag the player straight onto the button.',
  },
  {
    title: 'Make changes',
    text: 'Drag a substitute onto the player coming off, or tap one and then the other. Sub changes a whole line at once.',
  },
  {
    title: 'Put mistakes right',
    text: 'Undo takes back your last action. Tap any event in the log to edit or delete it, even after the match.',
  },
  {
    title: 'Finish and share',
    text: 'End period and End match are under More. The summary has everyone’s minutes, and Export PDF sends it on.',
  },
];

export function MatchGuide() {
  return (
    <Section title="How to run a match">
      <ListCard>
        {STEPS.map(({ title, text }, index) => (
          <Row key={title} gap="md" align="top" style={styles.step}>
            <Text variant="figure" color="action">
              {index + 1}
            </Text>
            <Stack fill gap="xs">
              <Text variant="button" style={styles.title}>
                {title}
              </Text>
              <Text color="textSecond">{text}</Text>
            </Stack>
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { padding: space.md, paddingTop: space.sm },
  title: { marginTop: space.xs },
});
