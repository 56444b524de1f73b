import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

const RESOLUTION = 1_000_000;

/** Random choices that depend on the state reached so far, drawn from a value of `fc.gen()`. */
export function createRandom(generate) {
  const drawFraction = () => generate(fc.nat, RESOLUTION - 1) / RESOLUTION;
  return {
    drawBoolean: probability => drawFraction() < probability,
    choose: items => items[Math.floor(drawFraction() * items.length)],
    chooseWeighted(items, getWeight) {
      let remainder = drawFraction() * sumBy(items, getWeight);
      return items.find(item => (remainder -= getWeight(item)) < 0);
    },
  };
}
