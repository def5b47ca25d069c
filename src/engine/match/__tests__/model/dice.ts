export function diceFrom(rolls) {
  let thrown = 0;
  const upTo = most => rolls[thrown++ % rolls.length] % (most + 1);
  return {
    upTo,
    oneIn: odds => upTo(odds - 1) === 0,
    pick: list => list[upTo(list.length - 1)],
  };
}
