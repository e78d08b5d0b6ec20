const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20 } };
const TABLET_INSETS = { top: 24, bottom: 20 };
// The tallest keyboard of a 320-point iPhone: a number pad with its Done bar.
const KEYBOARD_HEIGHT = 260;

const DISPLAYS = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  tablet: { width: 820, height: 1180, insets: TABLET_INSETS },
  'tablet-landscape': { width: 1180, height: 820, insets: TABLET_INSETS },
  small: SMALL_PHONE,
  'large-text': { ...SMALL_PHONE, fontScale: 2 },
  keyboard: {
    ...SMALL_PHONE,
    height: SMALL_PHONE.height - KEYBOARD_HEIGHT,
    fontScale: 2,
  },
};

const cdpSessions = new WeakMap();

/** Resolves once the DOM has not changed for three consecutive frames. */
function waitForLayout(page) {
  return page.evaluate(async () => {
    let idleFrameCount = 0;
    const observer = new MutationObserver(() => {
      idleFrameCount = 0;
    });
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      subtree: true,
    });
    while (idleFrameCount < 3) {
      await new Promise(requestAnimationFrame);
      idleFrameCount += 1;
    }
    observer.disconnect();
  });
}

/** Applies one of DISPLAYS to a running app. */
async function setDisplay(page, { width, height, insets, fontScale = 1 }) {
  // An override lasts only as long as the session that set it.
  if (!cdpSessions.has(page)) {
    cdpSessions.set(page, await page.context().newCDPSession(page));
  }
  await cdpSessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await page.evaluate(async scale => {
    window.previewControls.fontScale = scale;
    // react-native-safe-area-context reads new insets at the end of a CSS transition.
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation.transitionProperty)
        .map(transition => transition.finished),
    );
  }, fontScale);
  await waitForLayout(page);
}

module.exports = { DISPLAYS, setDisplay, waitForLayout };
