const DRAG_START_PX = 10;

/**
 * A browser drags images off the page, and clicks after a drag or after the
 * held control has gone. A phone does none of these.
 */
export function makePointerActAsOnPhone(): void {
  let press: PointerEvent | undefined;

  function dropStrayClick(click: MouseEvent) {
    const isFromKeyboard = click.detail === 0;
    if (!press || isFromKeyboard) return;

    const distance = Math.hypot(click.x - press.x, click.y - press.y);
    const hasGone = press.target instanceof Node && !press.target.isConnected;
    if (distance > DRAG_START_PX || hasGone) click.stopPropagation();
  }

  addEventListener('dragstart', event => event.preventDefault());
  addEventListener('pointerdown', event => (press = event), true);
  addEventListener('click', dropStrayClick, true);
}
