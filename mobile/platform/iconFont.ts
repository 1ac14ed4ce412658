/** A phone has the icon font in its bundle, and the first icon loads it. */
export async function loadIconFont(): Promise<void> {}
