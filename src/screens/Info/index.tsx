import { useNavigation } from '@react-navigation/native';
import { version } from '../../../app.json';
import { Banner } from '../../components/Banner';
import { Columns } from '../../components/Columns';
import {
  Card,
  Header,
  Icon,
  RomboMark,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  useLayout,
} from '../../design-system';
import { Licences } from './Licences';
import { MatchGuide } from './MatchGuide';
import notices from './notices.json';

function Privacy() {
  return (
    <Section title="Privacy">
      <Card>
        <Row gap="md" align="top">
          <Icon name="privacy" size={24} color="action" />
          <Stack fill gap="xs">
            <Text variant="button">No data is collected</Text>
            <Text color="textSecond">
              Rombo has no accounts, adverts or tracking, and works offline. It
              sends nothing anywhere: files go only where you share them.
            </Text>
          </Stack>
        </Row>
      </Card>
    </Section>
  );
}

export function Info() {
  const navigation = useNavigation();
  const { isWide } = useLayout();
  return (
    <Screen
      aboveTabs
      header={<Header title="Info" onBack={() => navigation.goBack()} />}
    >
      <Banner
        mark={<RomboMark size={64} />}
        title="Rombo"
        detail={`Futsal from the bench · Version ${version}`}
      />
      <Columns
        beside={isWide}
        first={<MatchGuide />}
        second={
          <>
            <Privacy />
            <Licences title="Font licences" works={notices.fonts} />
            <Licences title="Library licences" works={notices.libraries} />
          </>
        }
      />
    </Screen>
  );
}
