import AsyncStorage from '@react-native-async-storage/async-storage';
import { MAX_TYPE_FILTERS, type Filters, type Gender, type TypeCode } from '@voicematch/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSessionEnd } from '../api/session';

export interface FilterChoices {
  /** `same` is stored as a mode and not as a type, so that it follows a retaken quiz. */
  typeMode: 'any' | 'same' | 'chosen';
  chosen: TypeCode[];
  gender: Gender | null;
}

const blank: FilterChoices = { typeMode: 'any', chosen: [], gender: null };

export const useFilters = create<FilterChoices>()(
  persist(() => blank, {
    name: 'voicematch.filters',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

onSessionEnd(() => useFilters.setState(blank));

export function toggleType(type: TypeCode): void {
  useFilters.setState(({ chosen }) => ({
    chosen: chosen.includes(type)
      ? chosen.filter((other) => other !== type)
      : [...chosen, type].slice(0, MAX_TYPE_FILTERS),
  }));
}

export function toFilters(
  { typeMode, chosen, gender }: FilterChoices,
  own: TypeCode | null,
): Filters {
  return { types: { any: [], same: own ? [own] : [], chosen }[typeMode], gender };
}
