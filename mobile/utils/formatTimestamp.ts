/** The time of day for today, and the date as well for anything older. */
export function formatTimestamp(time: number): string {
  const [then, now] = [new Date(time), new Date()];
  return then.toLocaleString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    ...(then.toDateString() !== now.toDateString() && { day: 'numeric', month: 'short' }),
    ...(then.getFullYear() !== now.getFullYear() && { year: 'numeric' }),
  });
}
