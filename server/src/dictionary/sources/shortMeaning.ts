const MAX_GLOSS_COUNT = 3;
const PREFERRED_MEANING_LENGTH = 70;

/** Joins the first gloss and those directly after it that fit on a card. */
export function joinGlosses([firstGloss, ...otherGlosses]: string[]): string {
  let meaning = firstGloss;
  for (const gloss of otherGlosses.slice(0, MAX_GLOSS_COUNT - 1)) {
    if (meaning.length + gloss.length > PREFERRED_MEANING_LENGTH) break;
    meaning += `; ${gloss}`;
  }
  return meaning;
}
