/** Runs in the page: doubles each text, up to the limit that its component sets for phones. */
function enlargeText() {
  if (window !== top) return;
  const done = new WeakSet();

  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = 2 } = fiber?.memoizedProps ?? {};
    return allowFontScaling ? maxFontSizeMultiplier : 1;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll(
      '[dir=auto], [dir=auto] span, input, textarea',
    )) {
      if (done.has(element)) continue;
      done.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaled = (pixels) => `${parseFloat(pixels) * limitOf(element)}px`;
      Object.assign(element.style, { fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) });
    }
  }).observe(document, { subtree: true, childList: true });
}

/** A phone's 200% text, which browsers have no setting for. */
export async function emulateLargeText(page) {
  await page.addInitScript(enlargeText);
  await page.route('**/_expo/**/*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1', 'fontScale:2'),
    });
  });
}
