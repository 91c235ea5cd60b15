export type Dice = ReturnType<typeof createDice>;

/** The same seed gives the same rolls. */
export function createDice(seed: string) {
  let rolls = 0;
  const below = (limit: number) => Number(Bun.hash(`${seed}/${rolls++}`) % BigInt(limit));
  return {
    below,
    percent: (chance: number) => below(100) < chance,
    pick: <T>(choices: readonly T[]) => choices[below(choices.length)]!,
  };
}
