import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import type { Settings } from '../cli/settings';

export interface ContentFilter {
  allows(text: string): boolean;
}

export function createContentFilter(settings: Pick<Settings, 'wordListFile'>): ContentFilter {
  void settings;
  const matcher = new RegExpMatcher({
    ...englishDataset.build(),
    ...englishRecommendedTransformers,
  });
  return { allows: (text) => !matcher.hasMatch(text) };
}
