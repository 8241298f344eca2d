import { expect } from './fixtures';

const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

/** Runs in the page. Returns one line per defect in the open dialog, or else in the top screen. */
async function findLayoutDefects() {
  // onLayout fires after the first frame, and its render appears in the second.
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROLS = ['button', 'tab', 'radio', 'switch', 'slider', 'link', 'checkbox']
    .map((role) => `[role="${role}"]`)
    .concat('input', 'textarea')
    .join();
  const RAW_TEXT = /\{\{|\bNaN\b|\bundefined\b|\[object|^[a-z]\w*([.:][a-zA-Z]\w*)+$/;
  const root =
    document.querySelector('[aria-modal]') ?? document.querySelector('[data-testid="phone"]');
  const defects = new Set();
  const addDefect = (kind, element) =>
    defects.add(`${kind}: ${(element.ariaLabel ?? element.textContent).slice(0, 60)}`);
  const exceedsWidth = (box, bounds) =>
    box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE;
  const exceedsHeight = (box, bounds) =>
    box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE;

  function checkAncestorBounds(element) {
    const box = element.getBoundingClientRect();
    let isInVerticalScroller = false;
    for (let parent = element.parentElement; root.contains(parent); parent = parent.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(parent);
      if (overflowX === 'auto') return;
      if (display === 'inline' || display === 'contents') continue;
      isInVerticalScroller ||= overflowY === 'auto';
      const bounds = parent.getBoundingClientRect();
      if (exceedsWidth(box, bounds)) addDefect('horizontal overflow', element);
      if (!isInVerticalScroller && overflowY === 'hidden' && exceedsHeight(box, bounds))
        addDefect('clipped vertically', element);
    }
  }

  function checkText(element, textNode) {
    if (RAW_TEXT.test(textNode.data)) addDefect('raw text', element);
    const { textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (textOverflow === 'ellipsis' || webkitLineClamp !== 'none') return;
    if (element.scrollWidth > element.clientWidth + TOLERANCE) addDefect('clipped text', element);
    // Longer runs are addresses and identifiers, which have to break.
    for (const { 0: word, index } of textNode.data.matchAll(/(?<!\S)[\p{L}\d.,:]{2,18}(?!\S)/gu)) {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        addDefect(`line break inside "${word}"`, element);
    }
  }

  for (const element of root.querySelectorAll('*')) {
    const textNodes = [...element.childNodes].filter((node) => node instanceof Text);
    const isControl = element.matches(CONTROLS);
    if (!isControl && textNodes.length === 0) continue;
    if (element.closest('[aria-hidden="true"], [data-testid="dev-toggle"], .maplibregl-ctrl'))
      continue;
    // The box of an SVG text is its font's line box, which exceeds the glyphs.
    if (!element.checkVisibility() || element instanceof SVGElement) continue;
    // Pins are positioned by coordinates, so the map's edge may cut them.
    if (!element.closest('.maplibregl-marker')) checkAncestorBounds(element);
    for (const textNode of textNodes) checkText(element, textNode);
    if (!isControl) continue;
    // A platform switch has a fixed size, and the Pressable that fills its row is the target.
    const target = element.matches('input[role="switch"]')
      ? element.parentElement.previousElementSibling
      : element;
    if (Math.min(target.offsetWidth, target.offsetHeight) < MIN_TARGET_SIZE)
      addDefect(`${target.offsetWidth}×${target.offsetHeight} target`, element);
  }
  return [...defects];
}

/** Polls, because charts and sheets lay themselves out again some frames after a resize. */
export async function expectValidLayout({ page }, stateName) {
  for (const viewport of PHONE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await expect
      .poll(() => page.evaluate(findLayoutDefects), {
        message: `layout defects of ${stateName} at width ${viewport.width}`,
        intervals: [50],
      })
      .toEqual([]);
  }
}
