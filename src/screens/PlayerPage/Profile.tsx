import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextFilter } from '../../components/history/TextFilter';
import { useOpenMatch } from '../../components/history/useOpenMatch';
import { LeadAndList, useLeadLayout } from '../../components/LeadAndList';
import { useFirstInView } from '../../components/useFirstInView';
import {
  Card,
  CardList,
  Heading,
  optionsFrom,
  PickerChip,
  Row,
  Section,
  size,
  space,
  Stack,
  Text,
  useClearHeight,
} from '../../design-system';
import { AVAILABILITIES, type Player } from '../../domain/team';
import type { MatchFilter } from '../../engine/history/filter';
import { appearancesIn, type Career } from '../../engine/stats/career';
import { putPlayer } from '../../engine/teams/players';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { availabilityName } from '../../presenters/names';
import { runOnTeam } from '../../store/teams';
import { AppearanceRow } from './AppearanceRow';
import { LimitChips } from './LimitChips';
import { MinutesChart } from './MinutesChart';
import { PlayerBanner } from './PlayerBanner';

/** About what the banner, the chips and the chart take, with the page's own bars. */
const LEAD_HEIGHT = 530;

const Availability = ({ player }: { player: Player }) => (
  <PickerChip
    label={t`Availability`}
    options={optionsFrom(AVAILABILITIES, availabilityName)}
    value={player.availability}
    usual="available"
    onChange={(availability = 'available') =>
      acceptedOrTold(
        runOnTeam(player.teamId, putPlayer({ ...player, availability })),
      )
    }
  />
);

type Props = {
  career: Career;
  /** A former player has none. */
  player: Player | undefined;
  initialFilter: MatchFilter;
};

export function Profile({ career, player, initialFilter }: Props) {
  const [filter, setFilter] = useState(initialFilter);
  const { appearances, totals } = useMemo(
    () => appearancesIn(career, filter),
    [career, filter],
  );
  const openMatch = useOpenMatch();
  const height = useClearHeight();
  const { isBeside, width } = useLeadLayout();
  const listing = useFirstInView(
    appearances,
    Math.ceil((height - (isBeside ? 0 : LEAD_HEIGHT)) / size.row),
    ({ match }) => match.id,
  );
  const hasPlayed = career.appearances.length > 0;
  const filtering = {
    history: career.appearances,
    filter,
    onChange: setFilter,
  };

  const figures = (
    <Stack gap="md">
      <PlayerBanner
        career={career}
        player={player}
        totals={hasPlayed ? totals : undefined}
      />
      <Row gap="sm" wrap>
        {hasPlayed && <TextFilter by="season" {...filtering} />}
        {hasPlayed && <TextFilter by="competition" {...filtering} />}
        <LimitChips filter={filter} onChange={setFilter} />
        {player && <Availability player={player} />}
      </Row>
      <MinutesChart appearances={appearances} width={width} />
      {player?.notes ? (
        <Section title={t`Notes`}>
          <Card>
            <Text>{player.notes}</Text>
          </Card>
        </Section>
      ) : null}
    </Stack>
  );

  return (
    <LeadAndList lead={figures}>
      {(scrolling, lead) => (
        <CardList
          {...scrolling}
          {...listing}
          ListHeaderComponent={
            <Stack gap="md" style={styles.above}>
              {lead}
              <Heading>{t`Matches`}</Heading>
            </Stack>
          }
          ListEmptyComponent={
            <Card>
              <Text color="textSecond">
                {hasPlayed
                  ? t`Try another season or competition.`
                  : t`No matches yet. Their minutes, goals and assists start here with the first that they play.`}
              </Text>
            </Card>
          }
          renderItem={({ item, index }) => (
            <AppearanceRow
              {...item}
              ruled={index > 0}
              keepsGoal={career.keepsGoal}
              namesYear={
                item.match.season !== career.appearances[0]?.match.season
              }
              onPress={openMatch}
            />
          )}
        />
      )}
    </LeadAndList>
  );
}

const styles = StyleSheet.create({ above: { paddingBottom: space.sm } });
