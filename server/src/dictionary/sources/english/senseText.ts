import { maxBy } from 'es-toolkit';

import type { WordNetSense } from './wordNet';

const OFFENSIVE_LABELS = ['ethnic slur', 'obscenity', 'disparagement'];
const OFFENSIVE_DEFINITION =
  /\b(offensive|obscene|vulgar|derogatory|disparaging|insulting) (terms?|names?|words?|slang|reference)|ethnic slur|street names?|considered offensive/;
/** Insults that WordNet does not label. */
const UNLABELLED_INSULTS = 'retarded slut homo whore spastic mongoloid midget tranny honky'.split(
  ' ',
);
/** A definition or example on these subjects is used only when the word has no other sense. */
const SENSITIVE_SUBJECT =
  /\b(sex\w*|homosexual\w*|rap(e|ed|ist)|porn\w*|erotic\w*|prostitut\w*|intercourse|genital\w*|penis|breasts?|naked|nude|lovers?|negro\w*|blacks|whites|jews?|gyps\w*|indians|nazis?|hitler|retard\w*|suicide|heroin|cocaine|marijuana|damn\w*|idiots?|moron\w*)\b/i;
/** Examples avoid violence, religion and politics too. */
const UNSUITABLE_EXAMPLE =
  /\b(kill\w*|murder\w*|tortur\w*|terroris\w*|slaves?|drunk\w*|drugs|ugly|stupid|fat|wom[ae]n|wife|girls?|races?|muslims?|islam\w*|jewish|christians?|catholics?|arabs?|israel\w*|palestin\w*|iraq\w*|iran\w*|chin(a|ese)|japanese|russians?|germans|communis\w*|republicans?|democrats?)\b/i;

const PREFERRED_DEFINITION_LENGTH = 90;
const MIN_CLAUSE_LENGTH = 25;
const MIN_EXAMPLE_WORD_COUNT = 2;
const MAX_EXAMPLE_LENGTH = 90;

export function isOffensive(sense: WordNetSense): boolean {
  return (
    sense.usageLabels.some((label) => OFFENSIVE_LABELS.includes(label)) ||
    OFFENSIVE_DEFINITION.test(sense.definition)
  );
}

/** Such a word is better left out than shown with a harmless sense that nobody means by it. */
export function hasOffensiveUse(headword: string, senses: WordNetSense[]): boolean {
  return UNLABELLED_INSULTS.includes(headword.toLowerCase()) || senses.some(isOffensive);
}

export function isSensitive(sense: WordNetSense): boolean {
  return SENSITIVE_SUBJECT.test(sense.definition);
}

function replaceQuotes(text: string): string {
  return text.replace(/`([^']*)'/g, '"$1"').replaceAll('--', ' – ');
}

/** Shortens a WordNet definition to its leading clauses and drops its trailing remarks. */
export function formatDefinition(definition: string): string {
  const text = replaceQuotes(definition).replace(/\s*\([^)]*$|[;,]?\s*e\.g\.?$/, '');
  const isLong = text.length > PREFERRED_DEFINITION_LENGTH;
  const [firstClause = '', ...otherClauses] = (isLong ? text.replace(/ \([^)]*\)/g, '') : text)
    .split(/;(?![^(]*\))/)
    .map((clause) => clause.trim())
    .filter(Boolean);
  const [secondClause] = otherClauses;
  const needsSecondClause = secondClause && firstClause.length < MIN_CLAUSE_LENGTH;
  return needsSecondClause ? `${firstClause}; ${secondClause}` : firstClause;
}

/** Returns the longest suitable example that uses one of forms; a synset's others use synonyms. */
export function selectExample(sense: WordNetSense, forms: string[]): string | undefined {
  const suitableExamples = sense.examples.filter((example) => {
    const words = example.toLowerCase().match(/[a-z]+(?:-[a-z]+)*/g) ?? [];
    const spacedText = ` ${words.join(' ')} `;
    return (
      words.length >= MIN_EXAMPLE_WORD_COUNT &&
      example.length <= MAX_EXAMPLE_LENGTH &&
      !example.includes('...') &&
      forms.some((form) => spacedText.includes(` ${form.toLowerCase()} `)) &&
      !SENSITIVE_SUBJECT.test(example) &&
      !UNSUITABLE_EXAMPLE.test(example)
    );
  });
  const example = maxBy(suitableExamples, (text) => text.length);
  return example && replaceQuotes(example.trim());
}
