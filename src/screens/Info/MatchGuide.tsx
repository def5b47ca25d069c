import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';
import {
  ListCard,
  Row,
  Section,
  space,
  Stack,
  Text,
} from '../../design-system';

const steps = () => [
  {
    title: t`Pick your five`,
    text: t`Open your team and tap New match. Name the opponent, then drag or tap five players into the diamond. Add guest brings in someone for this match only.`,
  },
  {
    title: t`Run the clock`,
    text: t`Start and pause it with the hall’s clock, and tap it to set the time. Minutes on court count only while it runs, and it carries on if you lock the phone.`,
  },
  {
    title: t`Record what happens`,
    text: t`Tap Goal, Foul, Save or a card, then the player. Or drag the player straight onto the button.`,
  },
  {
    title: t`Make changes`,
    text: t`Drag a substitute onto the player coming off, or tap one and then the other. Sub changes a whole line at once.`,
  },
  {
    title: t`Put mistakes right`,
    text: t`Undo takes back your last action. If you were late, tap the entry above the buttons to move it back. Tap any event in the log to edit or delete it, even after the match.`,
  },
  {
    title: t`Finish and share`,
    text: t`End period and End match are under More. The summary has everyone’s minutes. Share its result with your group chat, or export it all as a PDF.`,
  },
];

export function MatchGuide() {
  return (
    <Section title={t`How to run a match`}>
      <ListCard>
        {steps().map(({ title, text }, index) => (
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
