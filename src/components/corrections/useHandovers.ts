import { useState } from 'react';
import type { Handover } from '../../engine/match/queries/effects';

/** The events that can go along with a stint, and which of them the coach has chosen. */
export function useHandovers(offered: Handover[], areChosenAtFirst: boolean) {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const offers = offered.map(handover => {
    const key = `${handover.event.id} ${handover.fromId}`;
    return {
      key,
      handover,
      isChosen: choices[key] ?? areChosenAtFirst,
      choose: (isChosen: boolean) =>
        setChoices({ ...choices, [key]: isChosen }),
    };
  });
  const chosen = offers.flatMap(({ isChosen, handover }) =>
    isChosen ? handover : [],
  );
  return { offers, chosen };
}

export type HandoverOffers = ReturnType<typeof useHandovers>['offers'];
