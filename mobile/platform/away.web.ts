/** A hidden tab keeps searching, and its preview still makes a sound. */
export function isAway(): boolean {
  return false;
}
