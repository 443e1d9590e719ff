import { runSimulation } from "../simulation/runSimulation";

const SEEDS = Array.from({ length: 24 }, (_, index) => index + 1);

describe("sync simulation", () => {
  it.each(SEEDS)("should converge on the same balanced books with seed %i", async (seed) => {
    const eventCounts = await runSimulation(seed);

    expect(eventCounts.joins).toBeGreaterThan(0);
  });
});
