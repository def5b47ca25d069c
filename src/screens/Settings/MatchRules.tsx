import { t } from '@lingui/core/macro';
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
    <Section title={t`Match rules`}>
      <ListCard>
        <Stepper
          label={t`Period length`}
          decrease={t`Decrease period length`}
          increase={t`Increase period length`}
          detail={t`In minutes`}
          {...count('periodMin')}
        />
        <Stepper
          label={t`Periods`}
          decrease={t`Decrease periods`}
          increase={t`Increase periods`}
          {...count('periods')}
        />
        <Stepper
          label={t`Timeouts`}
          decrease={t`Decrease timeouts`}
          increase={t`Increase timeouts`}
          detail={t`Per team and period`}
          {...count('timeouts')}
        />
        <Stepper
          label={t`Foul warning`}
          decrease={t`Decrease foul warning`}
          increase={t`Increase foul warning`}
          detail={t`Free kicks above this`}
          {...count('foulThreshold')}
        />
        <Toggle
          label={t`Cards count as fouls`}
          detail={t`Applies from the next card shown`}
          value={settings.cardsAsFouls}
          onChange={cardsAsFouls => updateSettings({ cardsAsFouls })}
        />
      </ListCard>
      <Text
        variant="caption"
        color="textSecond"
      >{t`A match keeps the periods, timeouts and foul warning that it kicked off with.`}</Text>
    </Section>
  );
}
