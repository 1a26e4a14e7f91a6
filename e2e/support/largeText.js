// Runs in the page. react-native-web drops the props that limit scaling, so they are read from React's tree.
function scaleTextAsItAppears(scale) {
  const TEXT = '#root [dir], [aria-modal] [dir], input, textarea';
  const scaled = new WeakSet();

  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  }

  new MutationObserver(() => {
    const fresh = [...document.querySelectorAll(`${TEXT}, [dir] span[class]`)].filter(
      (text) => !scaled.has(text),
    );
    // All are measured before any is changed, since nested text inherits its size.
    const sizes = fresh.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { text, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { text, fontSize, lineHeight } of sizes) {
      const factor = Math.min(scale, limitOf(text));
      scaled.add(text);
      text.style.fontSize = `${fontSize * factor}px`;
      if (lineHeight) text.style.lineHeight = `${lineHeight * factor}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Gives a page the system text size of a phone set to `scale`, which a browser does not have. Call before it loads. */
export async function enlargeText(page, scale) {
  await page.addInitScript(scaleTextAsItAppears, scale);
  let entry;
  await page.route(/\/entry-\w+\.js$/, async (route) => {
    entry ??= (await (await route.fetch()).text()).replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ contentType: 'text/javascript', body: entry });
  });
}
