const MOST_LISTED = 6;

/** As in `1, 2, 3, 4, 5, 6 and 12 more`. */
export function shortList(items: (string | number)[]): string {
  const others = items.length - MOST_LISTED;
  return items.slice(0, MOST_LISTED).join(', ') + (others > 0 ? ` and ${others} more` : '');
}
