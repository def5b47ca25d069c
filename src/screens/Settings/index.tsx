import { msg, t } from '@lingui/core/macro';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Columns } from '../../components/Columns';
import {
  Header,
  Icon,
  ListCard,
  ListRow,
  optionsFrom,
  Screen,
  Section,
  Segments,
  useLayout,
} from '../../design-system';
import { wordsFor } from '../../i18n/phrases';
import type { SettingsStackParams } from '../../routes';
import { updateSettings, useSettings } from '../../store/settings';
import { LanguageChoice } from './LanguageChoice';
import { MatchRules } from './MatchRules';
import { YourData } from './YourData';

const directionName = wordsFor({ down: msg`Counts down`, up: msg`Counts up` });
const themeName = wordsFor({
  system: msg`System`,
  light: msg`Light`,
  dark: msg`Dark`,
});

function ClockDirection() {
  return (
    <Section title={t`Clock direction`}>
      <Segments
        label={t`Clock direction`}
        options={optionsFrom(['down', 'up'], directionName)}
        value={useSettings(settings => settings.clockDirection)}
        onChange={clockDirection => updateSettings({ clockDirection })}
      />
    </Section>
  );
}

function Theme() {
  return (
    <Section title={t`Theme`}>
      <Segments
        label={t`Theme`}
        options={optionsFrom(['system', 'light', 'dark'], themeName)}
        value={useSettings(settings => settings.theme)}
        onChange={theme => updateSettings({ theme })}
      />
    </Section>
  );
}

export function Settings({
  navigation,
}: NativeStackScreenProps<SettingsStackParams, 'SettingsHome'>) {
  const { isWide } = useLayout();
  return (
    <Screen
      aboveTabs
      header={<Header title={t`Settings`} actions={<LanguageChoice />} />}
    >
      <Columns
        beside={isWide}
        first={
          <>
            {!isWide && <YourData />}
            <MatchRules />
            <ClockDirection />
          </>
        }
        second={
          <>
            {isWide && <YourData />}
            <Theme />
            <Section title={t`About`}>
              <ListCard>
                <ListRow
                  label={t`Info`}
                  title={t`Info`}
                  detail={t`How to run a match, privacy and licences`}
                  leading={<Icon name="info" />}
                  leadsOn
                  onPress={() => navigation.navigate('Info')}
                />
              </ListCard>
            </Section>
          </>
        }
      />
    </Screen>
  );
}
