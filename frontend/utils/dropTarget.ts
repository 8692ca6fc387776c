import type {Frame, Point} from '@/types/geometry';

const HANDLE_INSET_PT = 24;

function contains({x, y, width, height}: Frame, point: Point): boolean {
  'worklet';
  return (
    point.x >= x &&
    point.x <= x + width &&
    point.y >= y &&
    point.y <= y + height
  );
}

/** The other card under the finger or, failing that, under the dragged card. */
export function findDropTarget(
  frames: (Frame | undefined)[],
  from: number,
  moved: Point,
): number | null {
  'worklet';
  const card = frames[from];
  if (!card) return null;

  const left = card.x + moved.x;
  const top = card.y + moved.y;
  const finger = {
    x: left + card.width - HANDLE_INSET_PT,
    y: top + HANDLE_INSET_PT,
  };
  const center = {x: left + card.width / 2, y: top + card.height / 2};

  for (const point of [finger, center]) {
    const target = frames.findIndex(frame => frame && contains(frame, point));
    if (target !== -1 && target !== from) return target;
  }
  return null;
}
