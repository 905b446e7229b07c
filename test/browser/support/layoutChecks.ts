// These functions run in the page, so each must be self-contained.

/** Emulates a font scale of 200 %. Tabs and chart axes are skipped: a phone caps their scale. */
export function doubleTextSize() {
  for (const element of document.querySelectorAll('[dir="auto"], input')) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (!fontFamily.includes('Oxanium') || element.closest('[role="tablist"], [role="img"]'))
      continue;
    element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
    element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
  }
}

/** The visible texts that extend beyond any ancestor, other than by scrolling vertically. */
export function listClippedTexts() {
  const TOLERANCE_PX = 1.5;

  function isClipped(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const text = range.getBoundingClientRect();
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { display, overflowY, webkitLineClamp } = getComputedStyle(ancestor);
      if (display === 'contents') continue;
      const box = ancestor.getBoundingClientRect();
      if (Math.max(box.left - text.left, text.right - box.right) > TOLERANCE_PX) return true;
      if (overflowY === 'auto' || webkitLineClamp !== 'none') return false;
      if (Math.max(box.top - text.top, text.bottom - box.bottom) > TOLERANCE_PX) return true;
      if (ancestor.ariaModal) return false;
    }
    return false;
  }

  // Preserved spaces hang past the end of a wrapped line, and would count as overflow.
  const texts = [...document.querySelectorAll('[dir="auto"]:not(input, textarea)')];
  for (const element of texts) element.style.whiteSpace = 'pre-line';
  return texts
    .filter((element) => element.checkVisibility() && element.textContent && isClipped(element))
    .map((element) => element.textContent);
}

export function listUndersizedControls() {
  const selector =
    'button, input, [role="radio"], [role="checkbox"], [role="tab"], [role="switch"]';
  return [...document.querySelectorAll(selector)]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => control.ariaLabel);
}
