const MAX_TAP_DISTANCE_PX = 10;

/**
 * A sheet or a map pin follows a mouse drag, so the browser sends it a click when the drag ends.
 * A touch screen sends none, and this makes the mouse match.
 */
export function suppressDragClicks(): void {
  let downEvent: MouseEvent | undefined;
  const cancelDragClick = (event: MouseEvent): void => {
    // `detail` is 0 for a click from the keyboard.
    if (downEvent === undefined || event.detail === 0) return;
    const distancePx = Math.hypot(event.x - downEvent.x, event.y - downEvent.y);
    if (distancePx > MAX_TAP_DISTANCE_PX) event.stopPropagation();
  };
  window.addEventListener('pointerdown', (event) => (downEvent = event), { capture: true });
  window.addEventListener('click', cancelDragClick, { capture: true });
}
