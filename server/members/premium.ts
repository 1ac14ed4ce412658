/** Whether an `entitlements` row, or the nulls of a missing one, grants premium at `now`. */
export function isPremium(
  row: { premium: number | null; expiresAt: number | null } | undefined,
  now: number,
): boolean {
  return row?.premium === 1 && (row.expiresAt ?? Infinity) > now;
}
