import { t } from '@lingui/core/macro';
import { formatSteppers } from '../../components/MatchFormat/steppers';
import { ListCard, Section, Text, Toggle } from '../../design-system';
import { updateSettings, useSettings } from '../../store/settings';

export function MatchRules() {
  const settings = useSettings();
  return (
    <Section title={t`Match rules`}>
      <ListCard>
        {formatSteppers(settings, updateSettings)}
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
      >{t`New matches start with this format. To change one match’s own, open More in its setup or during play.`}</Text>
    </Section>
  );
}
