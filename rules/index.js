export { currencyDecimals, parseAmount } from './amounts.js';
export { assessRestaurant } from './assess.js';
export { reapplyTimeOf } from './claims.js';
export { NEWCOMERS_TO_CHANGE, SMALLEST_GROUP, TOLERANCE } from './consensus.js';
export {
  addDays,
  apiVisitWindow,
  daysBetween,
  deviceVisitWindow,
  localDate,
  utcDate,
  visitDateProblem,
  wallClock,
  weekdayOf,
} from './dates.js';
export { REPORT_EFFECTS, reportEffects } from './effects.js';
export { estimateBill } from './estimate.js';
export { feeOf, isVerifiedNone, mergeFees, OWNER_TOLERANCE, tipRange } from './fees.js';
export { CHARGE_TYPES, FEE_TYPES, SERVICE_DETAILS, SERVICE_KINDS } from './feeTypes.js';
export { distanceKm, EARTH_RADIUS_KM, toRadians } from './geo.js';
export { hoursOn, minuteOfWeek, openSpans, openStatus, parseClockTime } from './hours.js';
export { percentOfSubtotal, sumAmounts } from './hundredths.js';
export { LIMITS } from './limits.js';
export {
  passwordChangeSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from './schemas/account.js';
export { FIELD_ERROR_CODES, fieldErrors } from './schemas/errors.js';
export { estimateSchema } from './schemas/estimate.js';
export { claimSchema, hoursSchema, ownerDetailsSchema } from './schemas/owner.js';
export { latitude, longitude, optionalText, text } from './schemas/parts.js';
export {
  FLAG_REASONS,
  flagSchema,
  newReportSchema,
  REPORT_FIELDS,
  reportChangesSchema,
  reportSchema,
} from './schemas/report.js';
export { listingChangesSchema, newRestaurantSchema } from './schemas/restaurant.js';
export { scoreFees, SCORING, SHIELD_BANDS, shieldFor, SHIELDS } from './score.js';
export { SEARCH } from './search.js';
export { likelySlips } from './slips.js';
export { foldText } from './text.js';
export { isExpired, LIVE_DAYS, reportStanding } from './votes.js';
