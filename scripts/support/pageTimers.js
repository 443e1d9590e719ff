// Injected into the page by benchScreens.js, so that no time includes a round trip to Playwright.
const QUIET_PERIOD_MS = 1000;
const RESPONSE_TIMEOUT_MS = 60_000;
const SPINNER_SELECTOR = '[role="progressbar"]:not([aria-valuenow])';
const SCROLL = { frameCount: 60, pixelsPerFrame: 40 };

const waitForFrame = () => new Promise(requestAnimationFrame);
const delay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

// A launch has no input event, so it counts from the start of navigation.
let inputMs = 0;
let paintMs = 0;

for (const type of ["pointerup", "keydown"]) {
  window.addEventListener(type, (event) => (inputMs = event.timeStamp), { capture: true });
}

/** A timeout set in a frame callback runs after that frame's layout and paint. */
const recordPaint = async () => {
  await waitForFrame();
  await delay(0);
  paintMs = performance.now();
};

// Attributes are not observed, so animations do not count.
const OBSERVED_CHANGES = { subtree: true, childList: true, characterData: true };
new MutationObserver(recordPaint).observe(document, OBSERVED_CHANGES);
window.addEventListener("input", recordPaint, { capture: true });

/** Returns the milliseconds from the last input to the paint of the last change that followed. */
window.measureResponse = async () => {
  while (performance.now() - inputMs < RESPONSE_TIMEOUT_MS) {
    const previousPaintMs = paintMs;
    await delay(QUIET_PERIOD_MS);
    const isSettled = paintMs === previousPaintMs && !document.querySelector(SPINNER_SELECTOR);
    if (isSettled && paintMs > inputMs) return paintMs - inputMs;
  }
  throw new Error(`The page did not settle: inputMs=${inputMs}, paintMs=${paintMs}`);
};

/** Scrolls the list at the centre of the page, and returns the duration of each frame in ms. */
window.measureScrollFrames = async () => {
  let list = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
  while (window.getComputedStyle(list).overflowY !== "auto") list = list.parentElement;

  const frameTimesMs = [await waitForFrame()];
  while (frameTimesMs.length <= SCROLL.frameCount) {
    list.scrollTop += SCROLL.pixelsPerFrame;
    frameTimesMs.push(await waitForFrame());
  }
  return frameTimesMs.slice(1).map((timeMs, index) => timeMs - frameTimesMs[index]);
};
