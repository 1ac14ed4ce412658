import type { TypeCode } from './people';

export const AXES = ['EI', 'SN', 'TF', 'JP'] as const;
export type Axis = (typeof AXES)[number];

/** What each axis's two letters stand for, in the order of the axis's name. */
export const AXIS_POLES: Record<Axis, readonly [string, string]> = {
  EI: ['Outgoing', 'Reflective'],
  SN: ['Practical', 'Imaginative'],
  TF: ['Logical', 'Heart-led'],
  JP: ['Planned', 'Spontaneous'],
};

export const PERSONALITIES: Record<TypeCode, { title: string; description: string }> = {
  INTJ: {
    title: 'The Long View',
    description:
      'You are usually three steps ahead and in no hurry to say so. Small talk is a toll you pay to reach the question that matters.',
  },
  INTP: {
    title: 'The Rabbit Hole',
    description:
      'One good “why?” can keep you up all night. You start a call quietly, until someone finds your subject.',
  },
  ENTJ: {
    title: 'The Starting Gun',
    description:
      'You hear a wish and begin drafting the plan. People hang up with a clearer head and something to do on Monday.',
  },
  ENTP: {
    title: 'The Plot Twist',
    description:
      'You try on opinions to see how they fit. Your favourite conversations end a long way from where they began.',
  },
  INFJ: {
    title: 'The Still Water',
    description:
      'You notice what people nearly said. One honest conversation is worth more to you than a whole evening of hellos.',
  },
  INFP: {
    title: 'The Open Notebook',
    description:
      'You carry a whole world around and show it to few. With a kind listener, you have more to say than anyone expects.',
  },
  ENFJ: {
    title: 'The Porch Light',
    description:
      'Strangers feel expected when they meet you. You spot what someone could become, and you tell them.',
  },
  ENFP: {
    title: 'The Sparkler',
    description:
      'Everything reminds you of something wonderful. You can make a friend, and three plans with them, in ten minutes.',
  },
  ISTJ: {
    title: 'The Kept Promise',
    description:
      'If you said seven, you mean seven. You like plain words, real examples and people who are the same every day.',
  },
  ISFJ: {
    title: 'The Warm Kitchen',
    description:
      'You remember the name of the dog and the date of the interview. Your care shows in small things, done without fuss.',
  },
  ESTJ: {
    title: 'The Straight Answer',
    description:
      'You say what you think and then you get it done. Friends ring you when they want a problem to be over.',
  },
  ESFJ: {
    title: 'The Extra Chair',
    description:
      'There is always room at your table. You keep a conversation moving and make sure that nobody falls out of it.',
  },
  ISTP: {
    title: 'The Pocket Knife',
    description:
      'You learn how things work by taking them apart. You use few words, stay calm, and are funnier than people first notice.',
  },
  ISFP: {
    title: 'The Scenic Route',
    description:
      'You go at your own pace and see what others hurry past. Silence on the line doesn’t bother you at all.',
  },
  ESTP: {
    title: 'The Green Light',
    description:
      'You would sooner try it than discuss it. That is why you always have a story, and most of it is true.',
  },
  ESFP: {
    title: 'The Encore',
    description:
      'You can turn a dull Tuesday into an occasion. People can hear you smiling, and they stay on the line for it.',
  },
};
