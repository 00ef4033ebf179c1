import { foldText } from '@fee-guide/rules';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

// A hyphen or slash between digits stays inside its word: 37-12, 10010-1234, 1/2.
const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=\d)[-/](?=\d))+/gu;
const DOTTED_INITIALS = /\b(?:[a-z]\.)+[a-z]\b/g;

/** The words of a text, without case, accents or punctuation. */
export function wordsOf(text) {
  const plain = foldText(text)
    .replaceAll("'", '')
    .replace(DOTTED_INITIALS, (initials) => initials.replaceAll('.', ''));
  return (plain.match(WORD) ?? []).map((word) => SHORT_FORMS.get(word) ?? word);
}

/** The look-up key of a place's name. It has no spaces, so that La Salle finds LaSalle. */
export const placeKey = (name) => wordsOf(name).join('');
