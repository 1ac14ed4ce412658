import { useMutation } from '@tanstack/react-query';
import { refreshBoard } from '../api/board';
import { useConnection } from '../api/connection';
import { ring, type RingGround } from '../stores/actions';
import { showToast } from '../stores/toast';

/** Props for a button that rings a friend, or someone else on the given ground. */
export function useRing(
  toId: string,
  ground?: RingGround,
): { onPress: () => void; disabled: boolean } {
  const online = useConnection((connection) => connection.online);
  const { mutate, isPending } = useMutation({
    mutationFn: () => ring(toId, ground),
    onError(error) {
      showToast(error.message);
      // The invite may be gone, or its author no longer free.
      if (ground?.postId) void refreshBoard();
    },
  });
  return { onPress: () => mutate(), disabled: !online || isPending };
}
