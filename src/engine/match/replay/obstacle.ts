/** Why an event could not have happened. */
export type Obstacle = {
  reason:
    | 'notOnCourt'
    | 'alreadyOnCourt'
    | 'sentOff'
    | 'opponentSentOff'
    | 'slotTaken'
    | 'nobody';
  personId?: string;
};
