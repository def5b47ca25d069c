import { t } from '@lingui/core/macro';
import { ask } from '../design-system';
import type { Player } from '../domain/team';
import { availabilityInText } from '../presenters/teams';

/** Whether to bring someone into a match. One who is injured, suspended or away is asked about first. */
export const askIfUnavailable = async (
  player: Pick<Player, 'name' | 'availability'>,
) =>
  player.availability === 'available' ||
  Boolean(
    await ask({
      title: availabilityInText(player),
      message: t`Put them on the bench anyway?`,
      confirm: t`Add anyway`,
    }),
  );
