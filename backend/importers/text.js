import { optionalText } from '@fee-guide/rules';
import { quoted, RowProblem } from './problems.js';

// What a wrong encoding leaves behind: "Caf�", "CafÃ©" or "Joeâ€™s", but not "JOSÉ’S".
const TAIL = '[¡-¿€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
const GARBLED = new RegExp(`[\\ufffd\\x80-\\x9f]|[ÂÃÄÅÎÐØ](?![’”])${TAIL}|[à-ð]${TAIL}{2}`);

const CAUSES = {
  too_long: (limit) => `is longer than ${limit} characters`,
  invalid_characters: () => 'has control characters',
};

/** Makes a function that passes a field's text, or '', if it is fit to store and to show. */
export function textField(label, limit) {
  const schema = optionalText(limit);
  return (text = '') => {
    if (text === '') return text;
    const code = schema.safeParse(text).error?.issues[0].message;
    if (code) throw new RowProblem(`the ${label} ${quoted(text)} ${CAUSES[code](limit)}`);
    if (GARBLED.test(text)) {
      const advice = 'correct them, or name the encoding with --encoding';
      throw new RowProblem(`the ${label} ${quoted(text)} has garbled letters; ${advice}`);
    }
    return text;
  };
}
