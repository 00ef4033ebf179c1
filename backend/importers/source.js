import { open } from 'node:fs/promises';
import { PassThrough, pipeline } from 'node:stream';
import toUtf8 from 'to-utf-8';
import { readCsv } from './csv.js';
import { readGeoJson } from './geojson.js';

// The first accented letter may come late, so the decoder sees this much before it decides.
const DETECTION_BYTES = 16 * 1024 * 1024;
const PIECE_BYTES = 64 * 1024;

const OPEN_ERRORS = { ENOENT: 'there is no such file', EACCES: 'permission is denied' };

const NOT_IMPORTABLE = [
  [/^PK\x03\x04/, 'a workbook or a ZIP archive. Save it as CSV, or unpack it'],
  [/^\s*<[?a-z!]/i, 'XML or HTML. Export it as GeoJSON or CSV'],
  [/^.*\0/, 'not text. Unpack it or save it as CSV'],
];

/** The decoder hands on all that it saw at once, which a parser would turn into rows at once. */
async function* inPieces(chunks) {
  for await (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += PIECE_BYTES)
      yield chunk.subarray(at, at + PIECE_BYTES);
  }
}

async function* textOf(file, encoding) {
  const handle = await open(file).catch((error) => {
    throw new Error(`Cannot read ${file}: ${OPEN_ERRORS[error.code] ?? error.message}.`);
  });
  try {
    if ((await handle.stat()).isDirectory()) throw new Error(`${file} is a folder.`);
    const decoder = toUtf8({ encoding, newline: false, detectSize: DETECTION_BYTES });
    const text = new PassThrough({ encoding: 'utf8' });
    // A failure reaches the loop through `text`.
    pipeline(handle.createReadStream(), decoder, new PassThrough(), inPieces, text, () => {});
    yield* text;
  } finally {
    await handle.close();
  }
}

async function* startingWith(head, rest) {
  yield head;
  yield* rest;
}

/**
 * The rows of a CSV or GeoJSON file. Each is `{ line, fields }`, with text
 * for each of `columns` that the row has, or `{ line, cause }` if it cannot be read.
 */
export async function* readRows(file, columns, encoding) {
  const text = textOf(file, encoding);
  try {
    const { value: head = '' } = await text.next();
    if (head.trim() === '') throw new Error(`${file} is empty.`);
    const refusal = NOT_IMPORTABLE.find(([start]) => start.test(head.slice(0, 200)));
    if (refusal) throw new Error(`${file} is ${refusal[1]}.`);

    const isJson = /\.(geo)?json$/i.test(file) || /^\s*(\{|\[\s*[[{\]])/.test(head);
    const whole = startingWith(head, text);
    yield* isJson ? readGeoJson(whole, columns) : readCsv(whole, head, columns);
  } finally {
    await text.return();
  }
}
