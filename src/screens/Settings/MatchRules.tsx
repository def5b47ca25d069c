import range from 'lodash/range';
import {
  ListCard,
  ListRow,
  PickerChip,
  Section,
  Text,
  Toggle,
} from '../../design-system';
import { RULE_RANGES } from '../../domain/settings';
import { updateSettings, useSettings } from '../../store/settings';
import { Stepper } from './Stepper';

const [SHORTEST, LONGEST] = RULE_RANGES.periodMin;
const LENGTHS = range(SHORTEST, LONGEST + 1).map(minutes => ({
  value: String(minutes),
  label: `${minutes} min`,
}));

export function MatchRules() {
  const settings = useSettings();
  const count = (rule: keyof typeof RULE_RANGES) => ({
    value: settings[rule],
    range: RULE_RANGES[rule],
    onChange: (value: number) => updateSettings({ [rule]: value }),
  });
  return (
    <Section title="Match rules">
      <ListCard>
        <ListRow
          title="Period length"
          trailing={
            <PickerChip
              label="Period length"
              options={LENGTHS}
              value={String(settings.periodMin)}
              onChange={minutes =>
                updateSettings({ periodMin: Number(minutes) })
              }
            />
          }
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
