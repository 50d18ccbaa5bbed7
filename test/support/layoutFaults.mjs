/** Runs in the page: lists text that leaves its surface, lies on other text, or splits a plain word. */
export function layoutFaults() {
  const SLACK = 2;
  const scrolls = (overflow) => overflow === 'auto' || overflow === 'scroll';
  const ancestors = (element) => (element ? [element, ...ancestors(element.parentElement)] : []);

  function boxesOf(node, { 0: word, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** Each word's box, less what an ellipsis takes and the air above and below its letters. */
  function inkOf(node) {
    const frame = node.parentElement.closest('[dir=auto]') ?? node.parentElement;
    const shortened = getComputedStyle(frame).textOverflow === 'ellipsis';
    const limit = shortened ? frame.getBoundingClientRect() : { right: Infinity, bottom: Infinity };
    return [...node.data.matchAll(/\S+/g)]
      .flatMap((word) => boxesOf(node, word))
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right: Math.min(right, limit.right),
        top: top + height / 5,
        bottom: bottom - height / 5,
      }))
      .filter(({ left, right, top }) => left < right && top < limit.bottom);
  }

  function spills({ node, ink }) {
    for (const element of ancestors(node.parentElement)) {
      const { overflowX, overflowY, backgroundColor } = getComputedStyle(element);
      if (overflowX === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const { left, right, top, bottom } = element.getBoundingClientRect();
      const sideways = ink.some((box) => box.left < left - SLACK || box.right > right + SLACK);
      if (sideways && !scrolls(overflowX)) return true;
      if (scrolls(overflowX) || scrolls(overflowY)) return false;
      if (ink.some((box) => box.top < top - SLACK || box.bottom > bottom + SLACK)) return true;
    }
    return false;
  }

  // Bars and toasts float over content by design, so only text on one layer can collide.
  const layerOf = (node) =>
    ancestors(node.parentElement).find((element) => {
      const { overflowX, overflowY, position } = getComputedStyle(element);
      return scrolls(overflowX) || scrolls(overflowY) || (position === 'absolute' && !element.dir);
    });

  const meet = (a, b) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK;

  const texts = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const { parentElement } = node;
    if (parentElement.checkVisibility({ opacityProperty: true, visibilityProperty: true })) {
      texts.push({ node, ink: inkOf(node), layer: layerOf(node) });
    }
  }

  return texts.flatMap((text, position) => {
    const { node, ink, layer } = text;
    const splitWords = [...node.data.matchAll(/(?<=^|\s)\p{L}{2,14}(?=[.,:?]?(\s|$))/gu)].filter(
      (word) => new Set(boxesOf(node, word).map(({ top }) => top)).size > 1,
    );
    const beneath = texts
      .slice(0, position)
      .filter(
        (other) => other.layer === layer && other.ink.some((a) => ink.some((b) => meet(a, b))),
      );
    return [
      ...(spills(text) ? [`"${node.data}" leaves its surface`] : []),
      ...splitWords.map(([word]) => `"${word}" is split in "${node.data}"`),
      ...beneath.map((other) => `"${node.data}" lies on "${other.node.data}"`),
    ];
  });
}
