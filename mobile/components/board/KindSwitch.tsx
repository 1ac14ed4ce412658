import type { PostKind } from '@voicematch/protocol';
import type { ReactElement } from 'react';
import { Choices } from '../ui';

const kinds = [
  { value: 'invite', label: 'Call invites' },
  { value: 'post', label: 'Posts' },
] as const;

export function KindSwitch(props: {
  value: PostKind;
  onChange: (kind: PostKind) => void;
}): ReactElement {
  return <Choices variant="segmented" label="Kind of post" options={kinds} {...props} />;
}
