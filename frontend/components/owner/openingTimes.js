import { parseClockTime } from '@fee-guide/rules';

// An hour from 1 to 12 with nothing to say which half of the day it is in.
const EITHER_HALF = /^([1-9]|1[0-2])([:.,h ]?\d{2})?$/;
const NAMES_HALF = /[ap]/i;

const hourOf = (time) => Number(time.slice(0, 2));

/** 'HH:mm' as text that reads back as the same time. */
export function typedTime(time) {
  const hour = hourOf(time);
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

function readTime(typed, otherEnd) {
  const time = parseClockTime(typed);
  if (!time) return { error: typed === '' ? 'required' : 'invalid_time' };

  // "11" is in the morning beside "22", but anyone's guess beside "10" or "10 pm".
  const otherIsNot24Hour = EITHER_HALF.test(otherEnd) || NAMES_HALF.test(otherEnd);
  return EITHER_HALF.test(typed) && otherIsNot24Hour ? { error: 'am_or_pm' } : { time };
}

/** Each end of a typed span, as `{ time }` or as `{ error }` with a field error code. */
export function readSpan(span) {
  const opens = span.opens.trim();
  const closes = span.closes.trim();
  const ends = { opens: readTime(opens, closes), closes: readTime(closes, opens) };

  // "09:00" to "5" would be 20 hours, so the other half of the day is as likely.
  const [from, to] = [ends.opens.time, ends.closes.time];
  const overHalfADay = to < from && hourOf(from) - hourOf(to) < 12;
  return overHalfADay && EITHER_HALF.test(closes)
    ? { ...ends, closes: { error: 'am_or_pm' } }
    : ends;
}
