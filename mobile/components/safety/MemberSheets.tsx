import { useEffect, type ReactElement } from 'react';
import { create } from 'zustand';
import { useAskToBeFriends, useRelation } from '../../api/friends';
import { resendPendingBlocks } from '../../api/pendingBlocks';
import { useBlock } from '../../api/safety';
import { onSessionEnd } from '../../api/session';
import { dismissLastCall } from '../../stores/actions';
import { channelOf, useActivity } from '../../stores/activity';
import { openReportForm, type Subject } from '../../stores/reportForm';
import { showToast } from '../../stores/toast';
import { ActionMenu, ConfirmSheet, type MenuAction } from '../ui';
import { leaveAndBlock } from './leaveAndBlock';
import { ReportForms } from './ReportForm';

interface MenuSubject extends Subject {
  /** Listed first in the menu. */
  actions?: MenuAction[];
}

type OpenSheet = MenuSubject & { step: 'menu' | 'block' };

const useSheets = create<{ open: OpenSheet | null }>(() => ({ open: null }));

const close = (): void => useSheets.setState({ open: null });
onSessionEnd(close);

export function openMemberSheet(step: OpenSheet['step'] | 'report', subject: MenuSubject): void {
  if (step === 'report') openReportForm(subject);
  else useSheets.setState({ open: { ...subject, step } });
}

function afterBlock({ partner }: Subject): void {
  showToast(`${partner.nickname} is blocked`);
  close();
  dismissLastCall();
}

/** The menu about a member, the question whether to block them, and the report forms. */
export function MemberSheets(): ReactElement {
  const open = useSheets((sheets) => sheets.open);
  const channelName = useActivity(({ activity }) => channelOf(activity)?.channelName);
  // A menu holds nothing to lose, so it gives way to a preview or a ring.
  useEffect(() => {
    if (channelName) close();
  }, [channelName]);
  useEffect(resendPendingBlocks, []);

  return (
    <>
      {open && <OpenSheets key={open.partner.id} {...open} />}
      <ReportForms />
    </>
  );
}

function OpenSheets({ step, actions = [], ...subject }: OpenSheet): ReactElement {
  const { partner, content, unreachable } = subject;
  const mayAsk = useRelation(partner.id, content?.kind === 'post').data?.state === 'may_ask';
  const ask = useAskToBeFriends();
  const block = useBlock();

  function confirmBlock(): void {
    const together = channelOf(useActivity.getState().activity)?.partner.id === partner.id;
    if (!together) return block.mutate(partner.id, { onSuccess: () => afterBlock(subject) });
    close();
    void leaveAndBlock(partner);
  }

  const befriendAction: MenuAction = {
    label: 'Send friend request',
    icon: 'person-add-outline',
    onPress: () =>
      void ask.mutateAsync(partner.id).then(
        () => showToast('Friend request sent'),
        (error: Error) => showToast(error.message),
      ),
  };
  const blockAction: MenuAction = {
    label: 'Block',
    icon: 'ban',
    danger: true,
    onPress: () => openMemberSheet('block', subject),
  };

  return (
    <>
      <ActionMenu
        visible={step === 'menu'}
        title={partner.nickname}
        onClose={close}
        actions={[
          ...actions,
          ...(mayAsk && content?.kind === 'post' ? [befriendAction] : []),
          ...(unreachable ? [] : [blockAction]),
          { label: 'Report', icon: 'flag-outline', onPress: () => openReportForm(subject) },
        ]}
      />
      <ConfirmSheet
        visible={step === 'block'}
        title={`Block ${partner.nickname}?`}
        message="Any friendship ends, you’ll never be matched again, and neither of you will see the other’s posts or messages. They aren’t told, and you can still report them from your Profile."
        confirmLabel="Block"
        danger
        loading={block.isPending}
        error={block.error}
        onConfirm={confirmBlock}
        onClose={close}
      />
    </>
  );
}
