/** Swipes up on a key of the bar. `console` is a terminal or a viewer. */
export async function swipeKey(page, console, name) {
  const key = page.getByRole('toolbar').getByLabel(name, { exact: true });
  await key.tap({ trial: true });
  const { x, y, width, height } = await key.boundingBox();
  const from = { x: x + width / 2, y: y + height / 2 };
  await console.move([[from, { ...from, y: from.y - 40 }]]);
}

/** Taps keys without waiting for the page, which never hears of those that Compose takes. */
export async function tapKeys(page, ...names) {
  for (const name of names) await page.getByRole('toolbar').getByLabel(name, { exact: true }).tap();
}
