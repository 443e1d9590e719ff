import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

/** Returns a repeatable `random` adapter, with helpers for generating test data. */
export const createSeededRandom = (seed = 1) => {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighbouring seeds are correlated.
  generator.jump();

  /** Uniform in [0, 1). */
  const getFraction = () => (generator.next() >>> 0) / 2 ** 32;
  /** Uniform from `minimum` to `maximum`, inclusive. */
  const getInteger = (minimum, maximum) =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));

  return {
    getBytes: (count) => new Uint8Array(count).map(() => getInteger(0, 255)),
    getFraction,
    getInteger,
    getBoolean: (probability = 0.5) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)],
  };
};
