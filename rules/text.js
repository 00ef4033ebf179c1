// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_SPELLING = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_SPELLING).join('')}]`, 'g');

/** Text without its case, accents and extra spacing, for matching and sorting. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(SPECIAL_LETTER, (letter) => PLAIN_SPELLING[letter])
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
