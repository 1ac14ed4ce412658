/** A browser keeps a tab that is using the microphone running by itself. */
export function holdCallService(): () => void {
  return () => {};
}
