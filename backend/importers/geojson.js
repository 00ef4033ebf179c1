import { getManyValues, none } from 'stream-chain/core';
import { Assembler } from 'stream-json/assembler.js';
import { jsonParser } from 'stream-json/parser.js';
import { cleanCell, findFields, headerKey } from './columns.js';

const DEEPEST_NESTING = 32;
const LONGEST_VALUE = 1_000_000;
const REMEMBERED_SHAPES = 2000;
const AFTER_LINE_BREAK = /(?<=\n)/;

/** Calls the tokenizer line by line, since it keeps no count of its own. */
async function* tokensByLine(text) {
  const tokenize = jsonParser({
    streamValues: false,
    jsonStreaming: true,
    maxDepth: DEEPEST_NESTING,
    maxPackedLength: LONGEST_VALUE,
  });
  let line = 1;

  function read(piece) {
    try {
      const tokens = tokenize(piece);
      return { line, tokens: tokens === none ? [] : getManyValues(tokens) };
    } catch (error) {
      const fault = piece === none ? 'ends early' : 'is not valid JSON';
      throw new Error(`The file ${fault} at line ${line} (${error.message}).`);
    }
  }

  for await (const chunk of text) {
    for (const piece of chunk.split(AFTER_LINE_BREAK)) {
      yield read(piece);
      if (piece.endsWith('\n')) line += 1;
    }
  }
  yield read(none);
}

/** Each feature of a collection, of a bare list, or on a line of its own. One is held at a time. */
async function* featuresOf(text) {
  const json = new Assembler();
  const isInList = () =>
    Array.isArray(json.current) &&
    (json.depth === 1 || (json.depth === 2 && json.path[0] === 'features'));
  let startLine = 1;

  for await (const { line, tokens } of tokensByLine(text)) {
    for (const token of tokens) {
      if (token.name === 'startObject' && (json.done || isInList())) startLine = line;
      json.consume(token);
      if (token.name === 'keyValue' && json.depth === 1 && token.value === 'elements') {
        throw new Error("This is Overpass's own JSON. Export it as GeoJSON.");
      }
      if (isInList() && json.current.length > 0) {
        yield { line: startLine, feature: json.current.pop(), copyright: json.stack[0]?.copyright };
      } else if (json.done && json.current?.type === 'Feature') {
        yield { line: startLine, feature: json.current };
      } else if (json.done && !Array.isArray(json.current?.features ?? json.current)) {
        throw new Error('This JSON is not GeoJSON: it has no list of "features".');
      }
    }
  }
}

/** A point's own position, or the middle of an outline, as `[longitude, latitude]`. */
function middleOf(geometry) {
  const shapes = Array.isArray(geometry?.geometries) ? geometry.geometries : [geometry];
  const positionsIn = (part) => {
    if (!Array.isArray(part)) return [];
    return Array.isArray(part[0]) ? part.flatMap(positionsIn) : [part];
  };
  const positions = shapes.flatMap((shape) => positionsIn(shape?.coordinates));
  if (positions.length <= 1) return positions[0] ?? [];
  return [0, 1].map((axis) => {
    const values = positions.map((position) => position[axis]).sort((a, b) => a - b);
    return Number(((Number(values[0]) + Number(values.at(-1))) / 2).toFixed(7));
  });
}

const isScalar = (value) => typeof value === 'string' || typeof value === 'number';

function textOf(value) {
  if (Array.isArray(value)) return cleanCell(value.filter(isScalar).join(';'));
  return isScalar(value) ? cleanCell(String(value)) : '';
}

/** `findFields` for a feature's tags. Most features have the same tags as some earlier one. */
function fieldFinder(columns) {
  const known = new Map();
  return (names) => {
    const shape = JSON.stringify(names);
    if (!known.has(shape)) {
      if (known.size >= REMEMBERED_SHAPES) known.clear();
      known.set(shape, findFields(names.map(headerKey), columns));
    }
    return known.get(shape);
  };
}

function fieldsOf({ id, properties, geometry }, fieldsAmong) {
  // Older Overpass exports nest the tags. "building" is a kind there, and not a house number.
  const { building, ...tags } = { ...properties, ...properties?.tags };
  const values = Object.values(tags);
  const found = fieldsAmong(Object.keys(tags));
  const fields = Object.fromEntries(found.map(([field, index]) => [field, textOf(values[index])]));
  const [lng, lat] = middleOf(geometry).map(textOf);
  // A feature's numeric id is often just its place in the file.
  return {
    ...fields,
    id: (typeof id === 'string' && textOf(id)) || fields.id || textOf(id),
    ...(lng && { lng, lat }),
  };
}

export async function* readGeoJson(text, columns) {
  const fieldsAmong = fieldFinder(columns);
  for await (const { line, feature, copyright } of featuresOf(text)) {
    if (!feature?.properties && !feature?.geometry) yield { line, cause: 'it is not a feature' };
    else
      yield { line, fields: { ...fieldsOf(feature, fieldsAmong), copyright: textOf(copyright) } };
  }
}
