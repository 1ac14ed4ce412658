import type { ReactElement } from 'react';
import { dismissCause } from '../../stores/actions';
import { IconButton, StripMessage } from '../ui';

/** The words and the close button of a row that says why the last search ended. */
export function SearchEnded({ message }: { message: string }): ReactElement {
  return (
    <>
      <StripMessage icon="search" tone="accent" message={message} />
      <IconButton icon="close" label="Dismiss" onPress={dismissCause} />
    </>
  );
}
