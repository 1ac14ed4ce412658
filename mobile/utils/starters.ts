import { AXES, type Axis, type TypeCode } from '@voicematch/protocol';

/** For each axis: when both have its first letter, when they differ, when both have its second. */
const STARTERS: Record<Axis, readonly [string, string, string]> = {
  EI: [
    'What’s the best conversation you’ve had with a stranger?',
    'After a long week, do you want people or peace?',
    'What does your perfect day alone look like?',
  ],
  SN: [
    'What’s a small thing you own that is simply well made?',
    'Would you rather visit a real place from the past, or an invented one?',
    'Which “what if” do you keep coming back to?',
  ],
  TF: [
    'What did you last change your mind about, and what did it?',
    'When you have a problem, do you want advice or company?',
    'What’s the kindest thing a stranger has done for you?',
  ],
  JP: [
    'What’s the next thing in your calendar that you’re looking forward to?',
    'How much of a holiday do you plan before you go?',
    'What’s the best thing you ever did on a whim?',
  ],
};

/** A question that suits the two types. Both people get the same one, and the next call another. */
export function starterFor(a: TypeCode, b: TypeCode, callId: string): string {
  const place =
    [...callId].reduce((sum, character) => sum + character.charCodeAt(0), 0) % AXES.length;
  const axis = AXES[place] as Axis;
  const [bothFirst, different, bothSecond] = STARTERS[axis];
  if (a[place] !== b[place]) return different;
  return a[place] === axis[0] ? bothFirst : bothSecond;
}
