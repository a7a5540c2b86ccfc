interface Fiber {
  type: unknown;
  return: Fiber | null;
  child: Fiber | null;
  sibling: Fiber | null;
}

export const LIST_HEIGHT = 800;
export const ROW_HEIGHT = 48;
const SIBLING_HEIGHT = 168;

function isView({ type }: Fiber): boolean {
  return typeof type === 'string';
}

function countViews(first: Fiber | null, end: Fiber | null): number {
  if (!first || first === end) return 0;
  return (isView(first) ? 1 : countViews(first.child, null)) + countViews(first.sibling, end);
}

/** How many views stand before this one in its parent view. */
function viewsBefore(fiber: Fiber): number {
  const parent = fiber.return;
  if (!parent) return 0;
  return countViews(parent.child, fiber) + (isView(parent) ? 0 : viewsBefore(parent));
}

function frame(y: number, height: number): object {
  return { x: 0, y, width: 390, height };
}

/** What FlashList measures. A view measured against itself gives its y in its parent, as on a phone. */
export const listLayout = {
  measureParentSize: (view: { _reactInternals: Fiber }): object =>
    frame(viewsBefore(view._reactInternals) * SIBLING_HEIGHT, LIST_HEIGHT),
  measureFirstChildLayout: (): object => frame(0, LIST_HEIGHT),
  measureItemLayout: (): object => frame(0, ROW_HEIGHT),
};
