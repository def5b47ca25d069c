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
import type { SettingsStackParams } from '../../routes';
import { updateSettings, useSettings } from '../../store/settings';
import { MatchRules } from './MatchRules';
import { YourData } from './YourData';

const DIRECTIONS = optionsFrom({ down: 'Counts down', up: 'Counts up' });
const THEMES = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });

function ClockDirection() {
  return (
    <Section title="Clock direction">
      <Segments
        label="Clock direction"
        options={DIRECTIONS}
        value={useSettings(settings => settings.clockDirection)}
        onChange={clockDirection => updateSettings({ clockDirection })}
      />
    </Section>
  );
}

function Theme() {
  return (
    <Section title="Theme">
      <Segments
        label="Theme"
        options={THEMES}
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
    <Screen aboveTabs header={<Header title="Settings" />}>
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
            <Section title="About">
              <ListCard>
                <ListRow
                  label="Info"
                  title="Info"
                  detail="How to run a match, privacy and licences"
                  leading={<Icon name="info" />}
                  trailing={<Icon name="forward" color="textSecond" />}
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
