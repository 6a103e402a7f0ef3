import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Also matches some real place names, so use it to ask for a review and never to refuse text. */
export function hasFlaggedWords(text: string): boolean {
  return matcher.hasMatch(text);
}
