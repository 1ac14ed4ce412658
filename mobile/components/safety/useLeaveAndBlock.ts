import { useBlock } from '../../api/safety';
import type { Subject } from '../../stores/reportForm';
import { showToast } from '../../stores/toast';
import { leaveMember } from './leaveMember';
import { afterBlock, openMemberSheet } from './MemberSheets';

/** Blocks without asking, for a member who needs to get away. A failure offers it again. */
export function useLeaveAndBlock(): (subject: Subject) => void {
  const block = useBlock();
  return (subject) => {
    leaveMember(subject.partner.id);
    block.mutateAsync(subject.partner.id).then(
      () => afterBlock(subject),
      (error: Error) => {
        showToast(error.message);
        openMemberSheet('block', subject);
      },
    );
  };
}
