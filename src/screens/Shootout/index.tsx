import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KickList } from '../../components/penalties/KickList';
import { RedoButton } from '../../components/RedoButton';
import { UndoButton } from '../../components/UndoButton';
import { Button, LinkButton, Stack, Text } from '../../design-system';
import type { MatchRecord } from '../../domain/match';
import { NO_KICKS_YET } from '../../domain/shootout';
import type { RunCommand } from '../../engine/match/commands/command';
import { takeKick } from '../../engine/shootout/kicks';
import {
  decidingOutcome,
  penaltiesOf,
  standingOf,
} from '../../engine/shootout/standing';
import { acceptedOrTold } from '../../flows/acceptedOrTold';
import { askToEnd } from '../../flows/askToEnd';
import { dotted } from '../../i18n/phrases';
import { atStake, penaltiesLine, turnName } from '../../presenters/penalties';
import { runOnMatch } from '../../store/matches';
import { useCast } from '../../store/matchHooks';
import { KickBoard } from './KickBoard';
import { KickKeys } from './KickKeys';
import { ShootoutPage } from './ShootoutPage';
import { ShootoutPanels, type ShootoutPanel } from './ShootoutPanels';
import { Spotlight } from './Spotlight';
import { Takers } from './Takers';
import { useOrderChoice } from './useOrderChoice';

export function Shootout({ record }: { record: MatchRecord }) {
  const { match } = record;
  const shootout = match.shootout ?? NO_KICKS_YET;
  const standing = standingOf(shootout);
  const { next, winner } = standing;
  const cast = useCast(record);
  const [panel, open] = useState<ShootoutPanel>();
  const [playerId, setPlayerId] = useState<string>();
  const isOurKick = next?.side === 'for';

  const run: RunCommand = command => {
    const outcome = runOnMatch(match.id, command);
    if (outcome.ok && !winner && penaltiesOf(outcome.value.match)?.winner) {
      askToEnd(match.id, 'match');
    }
    return outcome;
  };
  const order = useOrderChoice(shootout, command =>
    acceptedOrTold(run(command)),
  );

  function kick(scored: boolean) {
    setPlayerId(undefined);
    acceptedOrTold(run(takeKick({ scored, playerId })));
  }

  function stage() {
    if (winner) {
      return {
        title: t`Decided`,
        body: (
          <Spotlight
            teamId={match.teamId}
            title={penaltiesLine(match) ?? ''}
            message={
              shootout.totals
                ? t`The totals can be changed under More.`
                : t`Tap a kick to correct it.`
            }
          />
        ),
        keys: (
          <Button
            label={t`End match`}
            tone="primary"
            onPress={() => askToEnd(match.id, 'match')}
          />
        ),
      };
    }
    if (!next) {
      return {
        title: t`Order of kicks`,
        body: (
          <Stack gap="sm">
            {order.body}
            <LinkButton
              label={t`Type the totals instead`}
              icon="edit"
              onPress={() => open('totals')}
            />
          </Stack>
        ),
        keys: order.keys,
      };
    }
    const stake = atStake(next, decidingOutcome(shootout));
    const suddenDeath = next.round > shootout.kicksEach && t`Sudden death`;
    return {
      title: turnName(next),
      hint: isOurKick
        ? dotted(suddenDeath, stake) || t`Who takes it? (optional)`
        : suddenDeath,
      body: !isOurKick && (
        <Spotlight
          teamId={match.opponentId}
          title={cast.opponentName}
          message={stake ?? t`Did they score?`}
        />
      ),
      keys: <KickKeys onKick={kick} />,
    };
  }
  const { title, hint, body, keys } = stage();

  return (
    <>
      <ShootoutPage
        onMore={() => open('menu')}
        board={
          <KickBoard
            record={record}
            standing={standing}
            kicksEach={(shootout.first ? shootout : order).kicksEach}
            onCorrect={kickIndex => open({ kickIndex })}
          />
        }
        log={<KickList match={match} cast={cast} />}
        strip={
          <>
            <Stack fill aria-live="polite">
              <Text variant="button" role="heading" numberOfLines={1}>
                {title}
              </Text>
              {hint ? (
                <Text variant="caption" color="textSecond" numberOfLines={1}>
                  {hint}
                </Text>
              ) : null}
            </Stack>
            <RedoButton record={record} />
            <UndoButton matchId={match.id} />
          </>
        }
        keys={keys}
      >
        {/* Hidden, not removed: building the tiles again would slow every other kick. */}
        <View style={!isOurKick && styles.hidden}>
          <Takers record={record} chosenId={playerId} onChoose={setPlayerId} />
        </View>
        {body}
      </ShootoutPage>
      {panel && (
        <ShootoutPanels
          record={record}
          shootout={shootout}
          run={run}
          panel={panel}
          onChange={open}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
