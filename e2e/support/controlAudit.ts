/** Runs in the page. Lists visible controls that have no name or are smaller than 44 points. */
export function listControlFaults(): string[] {
  const MIN_SIZE = 44;
  // The touch surface extends a drill's targets by this much on each side.
  const HIT_SLOP = 8;
  const selector = ['button', 'link', 'radio', 'switch', 'tab', 'slider']
    .map((role) => `[role="${role}"]`)
    .join();

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    .flatMap((control) => {
      const name = control.getAttribute('aria-label') ?? control.innerText;
      const slop = control.closest('[data-testid="touch-surface"]') ? 2 * HIT_SLOP : 0;
      const size = Math.min(control.offsetWidth, control.offsetHeight) + slop;
      if (!name.trim()) return [`${control.dataset.testid} has no name`];
      return size < MIN_SIZE ? [`"${name}" is ${size} points`] : [];
    });
}
