/** Runs in the page. Returns a description of each small target and each clipped or broken word. */
export function findLayoutFaults() {
  const MIN_TARGET_SIZE = 43.5;
  const CONTROL_SELECTOR =
    'button, input, textarea, div[role=link], [role=tab], [role=radio], [role=switch]';
  const root = document.querySelector('[aria-modal]') ?? document.body;
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const faults = [];

  for (const control of [...root.querySelectorAll(CONTROL_SELECTOR)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE) {
      faults.push(`small target: ${control.ariaLabel ?? control.textContent}`);
    }
  }

  // Text must stay within each ancestor, up to one that scrolls or ends it with an ellipsis.
  const isOverflowing = (rect, element) => {
    const style = getComputedStyle(element);
    if (element === root || style.overflowX === 'auto' || style.textOverflow === 'ellipsis') {
      return false;
    }
    const bounds = element.getBoundingClientRect();
    const isOutside = rect.right > bounds.right + 1 || rect.left < bounds.left - 1;
    return (
      (isOutside && style.display !== 'contents') || isOverflowing(rect, element.parentElement)
    );
  };

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const matches = isShown(node.parentElement) ? node.data.matchAll(/[\p{L}\d]+/gu) : [];
    for (const match of matches) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = [...range.getClientRects()];
      if (rects.some((rect) => Math.abs(rect.top - rects[0].top) > 1)) {
        faults.push(`broken word: ${match[0]}`);
      } else if (rects.some((rect) => isOverflowing(rect, node.parentElement))) {
        faults.push(`clipped word: ${match[0]}`);
      }
    }
  }
  return [...new Set(faults)];
}
