import type { Removal } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { useMe } from '../../api/me';
import { dismissRemoval, useUnseenRemovals } from '../../api/removals';
import { isReporting, useReportForms } from '../../stores/reportForm';
import { Button, Sheet, Text } from '../ui';
import { CaseCard } from './CaseCard';

const BROKE_TERMS = 'A moderator found that it broke the terms of use.';
const UNDONE = 'That decision has since been undone, but what was removed can’t be brought back.';

const words: Record<Removal['kind'], { title: string; message: string }> = {
  post: { title: 'A post of yours was removed', message: BROKE_TERMS },
  message: { title: 'A message of yours was removed', message: BROKE_TERMS },
  user: {
    title: 'Your profile was reset',
    message: 'A moderator removed your nickname, bio and photo. You can set new ones in Profile.',
  },
};

/** Tells the member what moderators have removed of theirs, one case at a time. */
export function RemovalNotice(): ReactElement | null {
  return useMe().user.hasUnseenRemoval ? <NextRemoval /> : null;
}

function NextRemoval(): ReactElement | null {
  const removal = useUnseenRemovals().data?.at(-1);
  const reporting = useReportForms(isReporting);
  if (!removal) return null;
  const { title, message } = words[removal.kind];
  const dismiss = (): void => dismissRemoval(removal.caseNumber);
  return (
    <Sheet key={removal.caseNumber} visible={!reporting} title={title} onClose={dismiss}>
      <Text tone="quiet">{removal.undone ? UNDONE : message}</Text>
      {!removal.undone && <CaseCard {...removal} until={null} />}
      <Button label="OK" onPress={dismiss} />
    </Sheet>
  );
}
