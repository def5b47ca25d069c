import type { Availability } from '../../domain/team';
import { dotted } from '../../i18n/phrases';
import { availabilityName } from '../../presenters/names';

/** The look of a chip that brings someone into a match: greyed, with the reason, if they should not play. */
export function arrivalChip(
  name: string,
  availability: Availability = 'available',
) {
  const muted = availability !== 'available';
  return {
    label: dotted(name, muted && availabilityName(availability)),
    icon: availability === 'injured' ? 'injury' : 'add',
    muted,
  } as const;
}
