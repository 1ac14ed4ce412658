/** Browsers hide `crypto.randomUUID` on plain HTTP, as on a trial server's network address. */
export function uuid(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, index: number) => {
    const digit = (digits[index] as number) % 16;
    return (slot === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
