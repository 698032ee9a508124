/**
 * Runs in the page, so it refers to nothing outside itself. Reports visible text that is cut off,
 * leaves its control, or breaks inside a word. Text that scrolling reveals is not cut off.
 */
export function findClippedText(): { text: string; problem: string }[] {
  const TOLERANCE_PX = 1.5;
  /** A glyph's box is taller than its line, by up to this fraction of its height at each edge. */
  const LEADING_FRACTION = 0.2;

  function getRects(node: Node, start = 0, end = node.textContent!.trimEnd().length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function getWordRects(node: Node, pattern: RegExp) {
    return [...node.textContent!.matchAll(pattern)].map((word) =>
      getRects(node, word.index, word.index + word[0].length),
    );
  }

  function exceedsWidth(rect: DOMRect, bounds: DOMRect) {
    return rect.left < bounds.left - TOLERANCE_PX || rect.right > bounds.right + TOLERANCE_PX;
  }

  function exceedsHeight(rect: DOMRect, bounds: DOMRect) {
    const tolerancePx = TOLERANCE_PX + rect.height * LEADING_FRACTION;
    return rect.top < bounds.top - tolerancePx || rect.bottom > bounds.bottom + tolerancePx;
  }

  function findProblem(node: Node): string | null {
    const rects = getWordRects(node, /\S+/g).flat();
    const screen = new DOMRect(0, 0, innerWidth, innerHeight);
    if (!rects.some((rect) => rect.bottom > 0 && rect.top < screen.bottom)) return null;

    let isScrollable = false;
    for (let element = node.parentElement; element; element = element.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(element);
      const bounds = element.getBoundingClientRect();
      const isScreenReaderOnly = overflowX === 'hidden' && bounds.width <= 1;
      if (isScreenReaderOnly) return null;
      isScrollable ||= /auto|scroll/.test(overflowY);
      const isControl = element.matches('button, a, [role=button], [role=radio]');
      const isCut = rects.some(
        (rect) =>
          ((isControl || overflowX !== 'visible') && exceedsWidth(rect, bounds)) ||
          ((isControl || overflowY !== 'visible') && !isScrollable && exceedsHeight(rect, bounds)),
      );
      if (isCut) return isControl ? 'overflows its control' : 'is clipped';
    }
    if (rects.some((rect) => exceedsWidth(rect, screen))) return 'overflows the screen';

    const isUrl = node.textContent!.includes('/s/');
    const isWordBroken = getWordRects(node, /\p{L}+/gu).some(
      (wordRects) => new Set(wordRects.map((rect) => Math.round(rect.top))).size > 1,
    );
    return isWordBroken && !isUrl ? 'breaks inside a word' : null;
  }

  const problems = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent!.trim();
    const isVisible = node.parentElement!.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    });
    const problem = text && isVisible ? findProblem(node) : null;
    if (problem) problems.push({ text, problem });
  }
  return problems;
}
