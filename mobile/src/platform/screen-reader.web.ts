/** A browser announces `role="alert"` and `aria-live` itself. */
export const announceMessage = (): void => undefined;

/** Moves the keyboard focus to an overlay's `header`, unless it is already inside the overlay. */
export function focusOverlayHeader(header: HTMLElement): void {
  if (!header.closest('[role="dialog"]')?.contains(document.activeElement)) {
    header.tabIndex = -1;
    header.style.outline = 'none';
    header.focus({ preventScroll: true });
  }
}
