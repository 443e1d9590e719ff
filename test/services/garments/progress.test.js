import { getOrderProgress } from "../../../src/services/garments/progress";

describe("getOrderProgress", () => {
  it.each([
    [["received", "received"], "washed", 0],
    [["received", "packed"], "washed", 1],
    [["pressed", "delivered"], "packed", 1],
    [["packed", "packed"], "packed", 2],
    [["packed", "delivered"], "delivered", 1],
    [["delivered", "delivered"], "delivered", 2],
  ])("should measure %j against %s, reached by %i", (stages, stage, reachedCount) => {
    const order = { stage: stages[0], garments: stages.map((name) => ({ stage: name })) };

    expect(getOrderProgress(order)).toMatchObject({ stage, reachedCount });
  });
});
