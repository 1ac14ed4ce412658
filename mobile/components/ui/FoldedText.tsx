import { useState, type ReactElement } from 'react';
import { Button } from './Button';

const SHOWN_LINES = 12;

interface Props {
  text: string;
  /** Draws as much of the text as is shown. */
  children: (shown: string) => ReactElement;
}

/** A member's text, folded if it has so many line breaks that it would fill the screen. */
export function FoldedText({ text, children: draw }: Props): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const lines = text.split('\n');
  if (lines.length <= SHOWN_LINES) return draw(text);
  return (
    <>
      {draw(unfolded ? text : `${lines.slice(0, SHOWN_LINES).join('\n')}…`)}
      <Button
        compact
        variant="quiet"
        label={unfolded ? 'Show less' : 'Show more'}
        onPress={() => setUnfolded(!unfolded)}
      />
    </>
  );
}
