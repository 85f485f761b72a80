import { AxeBuilder } from "@axe-core/playwright";

/** Runs in the page, so it refers to nothing outside its own body. */
function listLayoutFaults() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE_PX = 1;
  const CONTROL_SELECTOR =
    "button, a, input, [role=button], [role=link], [role=radio], [role=checkbox]";
  const root = [...document.querySelectorAll("[aria-modal]")].at(-1) ?? document.body;
  const faults = [];

  function checkTargetSize(control) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE_PX)
      faults.push(`target is ${width}x${height}: ${control.ariaLabel ?? control.textContent}`);
  }

  /** Text must fit each ancestor up to the first one that scrolls on that axis. */
  function checkTextBounds(element) {
    const range = document.createRange();
    range.selectNodeContents(element);
    const { left, right } =
      range.getClientRects().length > 1
        ? element.getBoundingClientRect()
        : range.getBoundingClientRect();
    const { top } = element.getBoundingClientRect();
    const bottom = top + element.scrollHeight;
    let canScrollVertically = false;
    for (let ancestor = element; ancestor !== root; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      if (overflowX === "auto" && overflowY !== "auto") return;
      if (overflowX === "visible") continue;
      canScrollVertically ||= overflowY !== "hidden";
      const bounds = ancestor.getBoundingClientRect();
      const overflows = [bounds.left - left, right - bounds.right];
      if (!canScrollVertically) overflows.push(bounds.top - top, bottom - bounds.bottom);
      if (Math.max(...overflows) > TOLERANCE_PX) {
        faults.push(`text is clipped: ${element.textContent}`);
        return;
      }
    }
  }

  for (const element of root.querySelectorAll("*")) {
    if (!element.checkVisibility() || element.closest("[aria-hidden=true], svg")) continue;
    // The system switch has the platform's own size.
    if (element.matches(CONTROL_SELECTOR) && element.role !== "switch") checkTargetSize(element);
    if ([...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE))
      checkTextBounds(element);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.push("page scrolls horizontally");
  return faults;
}

/** Describes each axe violation, undersized target and clipped text on the visible screen. */
export async function listAccessibilityFaults(page) {
  // Legacy mode opens no second page for each run; it only lacks cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ...(await page.evaluate(listLayoutFaults)),
  ];
}
