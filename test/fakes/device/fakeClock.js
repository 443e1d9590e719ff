/** Thursday 7 January 2027, 10:00 in India. */
const DEFAULT_TIME = "2027-01-07T10:00:00+05:30";

/** Returns a clock that moves only when told to. `set` leaves the monotonic time unchanged. */
export const createFakeClock = (time = DEFAULT_TIME) => {
  let epochMs = new Date(time).getTime();
  let monotonicMs = 0;
  return {
    now: () => epochMs,
    monotonicNow: () => monotonicMs,
    set: (newTime) => {
      epochMs = new Date(newTime).getTime();
    },
    advance: (durationMs) => {
      epochMs += durationMs;
      monotonicMs += durationMs;
    },
  };
};
