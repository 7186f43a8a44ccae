import type { PartOfSpeech, Sense } from '@cuebird/domain/dictionary/word';
import { maxBy, sortBy, sumBy } from 'es-toolkit';

import type { GlossGroup } from './chineseGlosses';
import { measureAgreements, translatesBack } from './glossAgreement';
import { formatDefinition, isOffensive, isSensitive } from './senseText';
import type { WordNetSense } from './wordNet';

export interface SelectedSense extends Sense {
  source: WordNetSense;
  /** Occurrences of all senses of this part of speech in the sense-tagged corpus. */
  tagCount: number;
}

const MAX_GLOSS_COUNT = 3;
/** ECDICT lists the commonest gloss first, so agreement with a later one counts for less. */
const GLOSS_WEIGHT_DECAY = 0.6;
const MAX_COMPARED_GLOSS_COUNT = 8;
/** Most tag counts are 1 or 2, too few to outweigh the other evidence. */
const TAG_COUNT_SCALE = 3;
const CONCRETE_SENSE_BONUS = 0.3;
const SENSE_NUMBER_PENALTY = 0.5;
const SENSITIVE_SENSE_PENALTY = 2;
const FIRST_GROUP_BONUS = 0.8;

function scoreSense(headword: string, sense: WordNetSense, glosses: string[]): number {
  const agreement = sumBy(
    measureAgreements(headword, sense, glosses),
    (value, glossIndex) => value * GLOSS_WEIGHT_DECAY ** glossIndex,
  );
  return (
    Math.log1p(sense.tagCount / TAG_COUNT_SCALE) +
    agreement +
    (sense.isConcrete ? CONCRETE_SENSE_BONUS : 0) -
    SENSE_NUMBER_PENALTY * Math.log(sense.senseNumber) -
    (isSensitive(sense) ? SENSITIVE_SENSE_PENALTY : 0)
  );
}

/**
 * Returns the first gloss and the later ones that CC-CEDICT confirms, those that express sense
 * first. Returns none when it confirms none.
 */
function selectGlosses(headword: string, sense: WordNetSense, glosses: string[]): string[] {
  const agreements = measureAgreements(headword, sense, glosses);
  const ratedGlosses = glosses
    .map((gloss, index) => ({
      gloss,
      confirmationCount: Math.sign(agreements[index]) + Number(translatesBack(gloss, headword)),
      weight: GLOSS_WEIGHT_DECAY ** index,
    }))
    .filter(({ confirmationCount }, index) => index === 0 || confirmationCount > 0);
  if (ratedGlosses.every(({ confirmationCount }) => confirmationCount === 0)) return [];
  return sortBy(ratedGlosses, [
    ({ confirmationCount, weight }) => -confirmationCount / 2 - weight,
  ]).map(({ gloss }) => gloss);
}

function matchesPartOfSpeech(sense: WordNetSense, partOfSpeech: PartOfSpeech | null): boolean {
  if (partOfSpeech === 'number') return sense.partOfSpeech === 'adjective';
  return partOfSpeech === null || sense.partOfSpeech === partOfSpeech;
}

/** Prefers senses that are capitalized as headword is, which separates "china" from "China". */
function filterByCapitalization(headword: string, senses: WordNetSense[]): WordNetSense[] {
  const exactSenses = senses.filter((sense) => sense.synonyms.includes(headword));
  return exactSenses.length > 0 ? exactSenses : senses;
}

/**
 * Returns one sense for each part of speech that both dictionaries know, the commonest first.
 * The definition is the one that best combines corpus frequency and agreement with the glosses.
 */
export function selectSenses(
  headword: string,
  senses: WordNetSense[],
  glossGroups: GlossGroup[],
  { comparesGlosses }: { comparesGlosses: boolean },
): SelectedSense[] {
  const usableSenses = filterByCapitalization(headword, senses).filter(
    (sense) => !isOffensive(sense),
  );
  const candidates = glossGroups.flatMap((group, groupIndex) => {
    const glosses = comparesGlosses ? group.glosses.slice(0, MAX_COMPARED_GLOSS_COUNT) : [];
    const groupSenses = usableSenses.filter((sense) =>
      matchesPartOfSpeech(sense, group.partOfSpeech),
    );
    const source =
      groupSenses.length > 1
        ? maxBy(groupSenses, (sense) => scoreSense(headword, sense, glosses))
        : groupSenses[0];
    if (!source) return [];
    const confirmedGlosses = selectGlosses(headword, source, glosses);
    const tagCount = sumBy(groupSenses, (sense) => sense.tagCount);
    return {
      partOfSpeech: group.partOfSpeech ?? source.partOfSpeech,
      meaning: {
        en: formatDefinition(source.definition),
        zh: (confirmedGlosses.length > 0 ? confirmedGlosses : group.glosses)
          .slice(0, MAX_GLOSS_COUNT)
          .join('；'),
      },
      source,
      tagCount,
      isUnmarked: group.partOfSpeech === null,
      score: Math.log1p(tagCount) + (groupIndex === 0 ? FIRST_GROUP_BONUS : 0),
    };
  });
  return sortBy(candidates, ['isUnmarked', ({ score }) => -score]);
}
