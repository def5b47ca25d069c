/** Why an event could not have happened. */
export type Obstacle = {
  reason: 'notOnCourt' | 'alreadyOnCourt' | 'sentOff' | 'slotTaken' | 'nobody';
  personId?: string;
};
