import type { TypeCode } from './people';
import { AXES, type Axis } from './personality';

export interface Statement {
  text: string;
  axis: Axis;
  /** Agreeing points to the axis's second letter. */
  reversed: boolean;
}

/** Stored answers follow this order. */
// prettier-ignore
export const STATEMENTS: readonly Statement[] = [
  { axis: 'EI', reversed: false, text: 'A long evening with lots of people leaves me with more energy than I came with.' },
  { axis: 'SN', reversed: false, text: 'A real example teaches me more than a clever theory does.' },
  { axis: 'TF', reversed: true, text: 'When a friend is upset, I comfort first and look for fixes later.' },
  { axis: 'JP', reversed: false, text: 'By Thursday, I like to know what my weekend holds.' },
  { axis: 'EI', reversed: true, text: 'I rehearse what I’ll say before I make a phone call.' },
  { axis: 'SN', reversed: true, text: 'I can lose an hour to a question that begins with “what if”.' },
  { axis: 'TF', reversed: false, text: 'I would rather be told the blunt truth than a kinder version of it.' },
  { axis: 'JP', reversed: true, text: 'The best days of a trip are the ones that nobody planned.' },
  { axis: 'EI', reversed: false, text: 'I find out what I think by saying it out loud.' },
  { axis: 'SN', reversed: false, text: 'When I tell a story, I keep to what happened, in the order it happened.' },
  { axis: 'TF', reversed: false, text: 'Faced with a hard choice, I weigh the facts and set my mood aside.' },
  { axis: 'JP', reversed: false, text: 'I can’t quite relax while a job is half done.' },
  { axis: 'EI', reversed: true, text: 'A whole day without speaking to anyone sounds like a treat.' },
  { axis: 'SN', reversed: true, text: 'After a film, I talk more about what it meant than about what happened.' },
  { axis: 'TF', reversed: true, text: 'I’ll let a wrong remark pass if correcting it would hurt someone.' },
  { axis: 'JP', reversed: true, text: 'I put off deciding in case something better turns up.' },
  { axis: 'EI', reversed: false, text: 'In a queue or a waiting room, I’m the one who starts chatting.' },
  { axis: 'SN', reversed: false, text: 'Give me a recipe that works and I’ll see no reason to reinvent it.' },
  { axis: 'TF', reversed: false, text: 'A rule is only fair if it holds for everyone, whatever their story.' },
  { axis: 'JP', reversed: false, text: 'My bag is packed the night before I leave.' },
];

/** Five statements an axis, each worth −2 to +2. */
export const MAX_AXIS_SCORE = 10;

export type Scores = Record<Axis, number>;

/** `answers` run from 1 (strongly disagree) to 5 (strongly agree), one per statement. */
export function scoreQuiz(answers: readonly number[]): { type: TypeCode; scores: Scores } {
  const scores: Scores = { EI: 0, SN: 0, TF: 0, JP: 0 };
  answers.forEach((answer, index) => {
    const { axis, reversed } = STATEMENTS[index] as Statement;
    scores[axis] += reversed ? 3 - answer : answer - 3;
  });
  const type = AXES.map((axis) => axis[scores[axis] >= 0 ? 0 : 1]).join('') as TypeCode;
  return { type, scores };
}
