/** Random choices that the same seed always repeats. */
export type Dice = {
  between: (min: number, max: number) => number;
  /** Both ends included. */
  whole: (min: number, max: number) => number;
  chance: (probability: number) => boolean;
  pick: <Item>(items: readonly Item[]) => Item;
};

export function createDice(seed: number): Dice {
  let throws = 0;

  // The far digits of a sine look random, which is all that drawings and demo data need.
  function fraction(): number {
    throws += 1;
    const wave = Math.sin(seed * 12.9898 + throws * 78.233) * 43_758.5453;
    return wave - Math.floor(wave);
  }

  const between: Dice["between"] = (min, max) => min + fraction() * (max - min);
  const whole: Dice["whole"] = (min, max) => Math.floor(between(min, max + 1));

  return {
    between,
    whole,
    chance: (probability) => fraction() < probability,
    pick(items) {
      const item = items[whole(0, items.length - 1)];
      if (item === undefined) throw new Error("There is nothing to pick from.");
      return item;
    },
  };
}
