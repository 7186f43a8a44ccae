const MAX_GLOSS_COUNT = 3;
const PREFERRED_MEANING_LENGTH = 70;

/** Joins the first gloss and those after it that fit on a card. */
export function joinGlosses(glosses: string[]): string {
  return glosses
    .slice(0, MAX_GLOSS_COUNT)
    .reduce((meaning, gloss) =>
      meaning.length + gloss.length <= PREFERRED_MEANING_LENGTH ? `${meaning}; ${gloss}` : meaning,
    );
}
