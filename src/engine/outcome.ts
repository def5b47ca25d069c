/** Why a command was not carried out, in words for the coach. */
export type Refusal = {
  ok: false;
  message: string;
  /** Set when a shirt number is taken. */
  clash?: { holderId: string; freeNumber?: number };
};

export type Outcome<Value> = { ok: true; value: Value } | Refusal;

/** The engine is pure, so time and ids are handed to it. */
export type Context = { now: number; newId: () => string };

export const accept = <Value>(value: Value): Outcome<Value> => ({
  ok: true,
  value,
});

export const refuse = (message: string, clash?: Refusal['clash']): Refusal => ({
  ok: false,
  message,
  clash,
});
