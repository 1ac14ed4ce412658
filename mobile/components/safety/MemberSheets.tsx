import type { Card } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { useAskToBeFriends, useRelation } from '../../api/friends';
import { useBlock } from '../../api/safety';
import { onSessionEnd } from '../../api/session';
import { decide, dismissLastCall, hangUp } from '../../stores/actions';
import { useActivity, channelOf } from '../../stores/activity';
import { showToast } from '../../stores/toast';
import { ActionMenu, ConfirmSheet, type MenuAction } from '../ui';
import { ReportSheet, type ReportTarget } from './ReportSheet';

interface Subject {
  partner: Card;
  /** A report is about this call, or this post or message, or else the member's card. */
  callId?: string;
  content?: ReportTarget;
  /** Listed first in the menu. */
  actions?: MenuAction[];
}

type Step = 'menu' | 'report' | 'block';

// Kept apart from the live screens, so that a half-written report outlives the preview or call.
const useSheets = create<{ open: (Subject & { step: Step }) | null }>(() => ({ open: null }));

const close = (): void => useSheets.setState({ open: null });
onSessionEnd(close);

export function openMemberSheet(step: Step, subject: Subject): void {
  useSheets.setState({ open: { ...subject, step } });
}

/** Leaves the preview or call, if it is still the one with this partner. */
function leave(partner: Card): void {
  const { activity } = useActivity.getState();
  if (channelOf(activity)?.partner.id !== partner.id) return;
  if (activity.state === 'in_call') hangUp();
  else decide('skip').catch(() => undefined);
}

/** Blocks without asking, for a member who needs to get away. A failure offers it again. */
export function useLeaveAndBlock(): (subject: Subject) => void {
  const block = useBlock();
  return (subject) => {
    leave(subject.partner);
    block.mutateAsync(subject.partner.id).then(
      () => blocked(subject.partner),
      (error: Error) => {
        showToast(error.message);
        openMemberSheet('block', subject);
      },
    );
  };
}

function blocked(partner: Card): void {
  showToast(`${partner.nickname} is blocked`);
  close();
  dismissLastCall();
}

export function MemberSheets(): ReactElement | null {
  const open = useSheets((sheets) => sheets.open);
  return open && <OpenSheets key={open.partner.id} {...open} />;
}

function OpenSheets({ step, ...subject }: Subject & { step: Step }): ReactElement {
  const { partner, callId, content, actions = [] } = subject;
  const target: ReportTarget = content ?? {
    kind: callId ? 'call' : 'user',
    id: callId ?? partner.id,
  };
  const mayAsk = useRelation(partner.id, content?.kind === 'post').data?.state === 'may_ask';
  const ask = useAskToBeFriends();
  const block = useBlock();

  const befriend: MenuAction = {
    label: 'Send friend request',
    icon: 'person-add-outline',
    onPress: () =>
      void ask.mutateAsync(partner.id).then(
        () => showToast('Friend request sent'),
        (error: Error) => showToast(error.message),
      ),
  };

  return (
    <>
      <ActionMenu
        visible={step === 'menu'}
        title={partner.nickname}
        onClose={close}
        actions={[
          ...actions,
          ...(mayAsk && content ? [befriend] : []),
          {
            label: 'Block',
            icon: 'ban',
            danger: true,
            onPress: () => openMemberSheet('block', subject),
          },
          {
            label: 'Report',
            icon: 'flag-outline',
            onPress: () => openMemberSheet('report', subject),
          },
        ]}
      />
      <ConfirmSheet
        visible={step === 'block'}
        title={`Block ${partner.nickname}?`}
        message="You’ll never be matched again, and neither of you will see the other’s posts or messages. They aren’t told."
        confirmLabel="Block"
        danger
        loading={block.isPending}
        error={block.error}
        onConfirm={() => block.mutate(partner.id, { onSuccess: () => blocked(partner) })}
        onClose={close}
      />
      <ReportSheet
        target={step === 'report' ? target : null}
        nickname={partner.nickname}
        onClose={close}
        onReported={() => leave(partner)}
      />
    </>
  );
}
