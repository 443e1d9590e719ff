// Injected into the page by benchScreens.js, so that no time includes a round trip to Playwright.
const QUIET_PERIOD_MS = 1000;
const SPINNER_SELECTOR = '[role="progressbar"]:not([aria-valuenow])';
const SCROLL = { frameCount: 120, pixelsPerFrame: 40 };

const waitForFrame = () => new Promise(requestAnimationFrame);
const delay = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

// A launch has no input event, so it counts from the start of navigation.
let inputMs = 0;
let paintMs = 0;

for (const type of ["pointerup", "keydown"]) {
  window.addEventListener(type, (event) => (inputMs = event.timeStamp), { capture: true });
}

// Attributes are not observed, so animations do not count. A timeout set in a frame callback runs
// after that frame's layout and paint.
new MutationObserver(async () => {
  await waitForFrame();
  await delay(0);
  paintMs = performance.now();
}).observe(document, { subtree: true, childList: true, characterData: true });

/** Returns the milliseconds from the last input to the paint of the last change that followed. */
window.measureResponse = async () => {
  let previousPaintMs;
  do {
    previousPaintMs = paintMs;
    await delay(QUIET_PERIOD_MS);
  } while (paintMs !== previousPaintMs || document.querySelector(SPINNER_SELECTOR));
  if (paintMs <= inputMs) throw new Error(`The page did not change after inputMs=${inputMs}`);
  return paintMs - inputMs;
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
