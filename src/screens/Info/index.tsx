import { t } from '@lingui/core/macro';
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
    <Section title={t`Privacy`}>
      <Card>
        <Row gap="md" align="top">
          <Icon name="privacy" size={24} color="action" />
          <Stack fill gap="xs">
            <Text variant="button">{t`No data is collected`}</Text>
            <Text color="textSecond">{t`Rombo has no accounts, adverts or tracking, and works offline. It sends nothing anywhere: files go only where you share them.`}</Text>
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
      header={<Header title={t`Info`} onBack={() => navigation.goBack()} />}
    >
      <Banner
        mark={<RomboMark size={64} />}
        title={t`Rombo`}
        detail={t`Futsal from the bench · Version ${version}`}
      />
      <Columns
        beside={isWide}
        first={<MatchGuide />}
        second={
          <>
            <Privacy />
            <Licences title={t`Font licences`} works={notices.fonts} />
            <Licences title={t`Library licences`} works={notices.libraries} />
          </>
        }
      />
    </Screen>
  );
}
