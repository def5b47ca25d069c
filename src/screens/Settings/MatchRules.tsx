import { ListCard, Section, Text, Toggle } from '../../design-system';
import { RULE_RANGES } from '../../domain/settings';
import { updateSettings, useSettings } from '../../store/settings';
import { Stepper } from './Stepper';

export function MatchRules() {
  const settings = useSettings();
  const count = (rule: keyof typeof RULE_RANGES) => ({
    value: settings[rule],
    limits: RULE_RANGES[rule],
    onChange: (value: number) => updateSettings({ [rule]: value }),
  });
  return (
    <Section title="Match rules">
      <ListCard>
        <Stepper
          label="Period length"
          detail="In minutes"
          {...count('periodMin')}
        />
        <Stepper label="Periods" {...count('periods')} />
        <Stepper
          label="Timeouts"
          detail="Per team and period"
          {...count('timeouts')}
        />
        <Stepper
          label="Foul warning"
          detail="Free kicks above this"
          {...count('foulThreshold')}
        />
        <Toggle
          label="Cards count as fouls"
          detail="Applies from the next card shown"
          value={settings.cardsAsFouls}
          onChange={cardsAsFouls => updateSettings({ cardsAsFouls })}
        />
      </ListCard>
      <Text variant="caption" color="textSecond">
        A match keeps the periods, timeouts and foul warning that it kicked off
        with.
      </Text>
    </Section>
  );
}
