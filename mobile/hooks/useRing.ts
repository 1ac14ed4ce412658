import { useMutation } from '@tanstack/react-query';
import { refreshBoard } from '../api/board';
import { useConnection } from '../api/connection';
import { ring } from '../stores/actions';
import { showToast } from '../stores/toast';

/** Props for a button that rings a friend, or the author of an invite. */
export function useRing(toId: string, postId?: string): { onPress: () => void; disabled: boolean } {
  const online = useConnection((connection) => connection.online);
  const { mutate, isPending } = useMutation({
    mutationFn: () => ring(toId, postId),
    onError(error) {
      showToast(error.message);
      // The invite may be gone, or its author no longer free.
      if (postId) void refreshBoard();
    },
  });
  return { onPress: () => mutate(), disabled: !online || isPending };
}
