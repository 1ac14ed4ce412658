import { blockDurably } from '../../api/pendingBlocks';
import { dismissLastCall } from '../../stores/actions';
import type { Subject } from '../../stores/reportForm';
import { showToast } from '../../stores/toast';
import { leaveMember } from './leaveMember';

/** Gets away from a member at once, also offline. The block follows as soon as it can. */
export async function leaveAndBlock({ id, nickname }: Subject['partner']): Promise<void> {
  const blocked = blockDurably(id);
  leaveMember(id);
  dismissLastCall();
  showToast(`Blocking ${nickname}…`);
  showToast(
    (await blocked)
      ? `${nickname} is blocked`
      : `${nickname} will be blocked when you’re back online`,
  );
}
