import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from './Button';
import { Text } from './Text';

const SHOWN_LINES = 12;

/** A member's text, folded if it has so many line breaks that it would fill the screen. */
export function FoldedText({
  children,
  ...text
}: ComponentProps<typeof Text> & { children: string }): ReactElement {
  const [unfolded, setUnfolded] = useState(false);
  const lines = children.split('\n');
  if (lines.length <= SHOWN_LINES) return <Text {...text}>{children}</Text>;
  return (
    <>
      <Text {...text}>{unfolded ? children : `${lines.slice(0, SHOWN_LINES).join('\n')}…`}</Text>
      <Button
        compact
        variant="quiet"
        label={unfolded ? 'Show less' : 'Show more'}
        onPress={() => setUnfolded(!unfolded)}
      />
    </>
  );
}
