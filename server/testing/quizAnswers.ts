import { STATEMENTS, type TypeCode } from '@voicematch/protocol';

/** The most wholehearted answers that give a type. */
export function answersFor(type: TypeCode): number[] {
  return STATEMENTS.map(({ axis, reversed }) =>
    type.includes(axis.charAt(reversed ? 1 : 0)) ? 5 : 1,
  );
}
