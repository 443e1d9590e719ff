// Usage: npm run seed -- --orders N --seed S --output FILE
import { existsSync, statSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { parseCount, runScript } from "./support/commandLine";
import { seedDatabase } from "./support/seedDatabase";

runScript(async () => {
  const { values } = parseArgs({
    options: {
      orders: { type: "string", default: "2000" },
      seed: { type: "string", default: "1" },
      output: { type: "string" },
    },
  });
  if (!values.output) throw new Error("--output FILE is required");
  const filePath = path.resolve(values.output);
  if (existsSync(filePath) && statSync(filePath).size > 0) {
    throw new Error(`--output ${filePath} exists; remove it or choose another file`);
  }

  const orderCount = parseCount("orders", values.orders);
  const seed = parseCount("seed", values.seed);
  await seedDatabase({ filePath, orderCount, seed, endMs: Date.now() });
  console.log(`Wrote ${orderCount} orders to ${filePath}`);
});
