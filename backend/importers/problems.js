/** One row cannot be imported. It is thrown often, so it is no Error and takes no stack trace. */
export class RowProblem {
  constructor(cause) {
    this.cause = cause;
  }
}

const LONGEST_QUOTE = 40;

/** Text from a file, made safe and short for a terminal. */
export function quoted(text) {
  const printable = text.replace(/[\p{Cc}\p{Cf}]/gu, ' ');
  return `"${printable.slice(0, LONGEST_QUOTE)}${printable.length > LONGEST_QUOTE ? '…' : ''}"`;
}
