import { expect, test } from 'vitest';
import { AXES, PERSONALITIES } from './personality';
import { scoreQuiz, STATEMENTS } from './quiz';

const neutralExcept = (index: number, answer: number) =>
  STATEMENTS.map((_, at) => (at === index ? answer : 3));

test.each(AXES)('%s has five statements, at least two of them reversed', (axis) => {
  const own = STATEMENTS.filter((statement) => statement.axis === axis);
  expect(own).toHaveLength(5);
  expect(own.filter(({ reversed }) => reversed).length).toBeGreaterThanOrEqual(2);
});

test('a tie gives the first letter', () => {
  expect(scoreQuiz(neutralExcept(0, 3))).toEqual({
    type: 'ESTJ',
    scores: { EI: 0, SN: 0, TF: 0, JP: 0 },
  });
});

test('each answer moves its own axis only, and a reversed one moves it the other way', () => {
  STATEMENTS.forEach(({ axis, reversed }, index) => {
    const worth = reversed ? [2, 1, 0, -1, -2] : [-2, -1, 0, 1, 2];
    worth.forEach((score, step) => {
      const { scores, type } = scoreQuiz(neutralExcept(index, step + 1));
      expect(scores).toEqual({ EI: 0, SN: 0, TF: 0, JP: 0, [axis]: score });
      expect(type).toBe(score < 0 ? 'ESTJ'.replace(axis[0], axis[1]) : 'ESTJ');
    });
  });
});

test('no two types share a title', () => {
  expect(new Set(Object.values(PERSONALITIES).map(({ title }) => title)).size).toBe(16);
});
