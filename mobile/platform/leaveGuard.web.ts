const isOnSpareEntry = (): boolean => history.state?.spare === true;

/** A copy of the current history entry, for Back to use up. It keeps the navigator's own fields. */
function addSpareEntry(): void {
  if (!isOnSpareEntry()) history.pushState({ ...history.state, spare: true }, '');
}

/** Back stays on the page, and closing or reloading it asks first. */
export function guardAgainstLeaving(onRefused: () => void): () => void {
  const listeners = new AbortController();
  const { signal } = listeners;
  addSpareEntry();
  addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  addEventListener(
    'popstate',
    () => {
      if (isOnSpareEntry()) return;
      addSpareEntry();
      onRefused();
    },
    { signal },
  );
  return () => {
    listeners.abort();
    if (isOnSpareEntry()) history.back();
  };
}
