// Usage: npm run simulate -- [--seed S] [--runs N]
// Runs the sync simulation with the seeds S to S + N - 1.
import { parseArgs } from "node:util";

import { runSimulation } from "../test/simulation/runSimulation";
import { parseCount, runScript } from "./support/commandLine";

runScript(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      runs: { type: "string", default: "100" },
    },
  });
  const firstSeed = parseCount("seed", values.seed);
  const runCount = parseCount("runs", values.runs);
  const totals = {};
  const failedSeeds = [];

  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    try {
      for (const [name, count] of Object.entries(await runSimulation(seed))) {
        totals[name] = (totals[name] ?? 0) + count;
      }
    } catch (error) {
      console.error(runCount === 1 ? error : error.message);
      failedSeeds.push(seed);
    }
  }

  console.table(totals);
  console.log(`${runCount - failedSeeds.length} of ${runCount} runs passed`);
  if (failedSeeds.length > 0) {
    console.log(`Repeat one with: npm run simulate -- --seed ${failedSeeds[0]} --runs 1`);
    process.exitCode = 1;
  }
});
