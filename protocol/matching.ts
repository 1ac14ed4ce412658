import type { Gender, TypeCode } from './people';

/** Whom a search asks for. No types and no gender mean anyone. */
export interface Filters {
  types: readonly TypeCode[];
  gender: Gender | null;
}

export const ANYONE: Filters = { types: [], gender: null };

export interface Seeker {
  type: TypeCode;
  gender: Gender;
  wants: Filters;
}

function accepts({ wants }: Seeker, other: Seeker): boolean {
  return (
    (wants.gender === null || wants.gender === other.gender) &&
    (wants.types.length === 0 || wants.types.includes(other.type))
  );
}

export function fitEachOther(a: Seeker, b: Seeker): boolean {
  return accepts(a, b) && accepts(b, a);
}
