import { FEE_ROWS } from './feeRows';
import i18n from '../../locales';
import { errorText, fieldErrorText } from '../../utils/errorText';
import { feeName } from '../fees/feeWords';

const t = i18n.getFixedT(null, 'report');

/** A field's error code in words, with the form's own words where it has them. */
export const problemText = (code) =>
  code && t(`error.${code}`, { defaultValue: fieldErrorText(code) });

function namedProblem([field, code]) {
  const problem = problemText(code);
  const row = FEE_ROWS[field];
  return row ? t('refusal.field', { field: feeName(row.type), problem }) : problem;
}

/** Why a report was refused. `isStored` says that it was an edit of one that the server had. */
export function refusalText(refusal, isStored) {
  const { code, fields = {} } = refusal;
  if (code === 'not_stored') return t('refusal.not_stored');
  if (code === 'report_hidden' && fields.visitDate) return t('refusal.dayHidden');
  if (code === 'not_found') return t(isStored ? 'refusal.reportGone' : 'refusal.restaurantGone');
  if (code === 'invalid_input' && Object.keys(fields).length > 0) {
    return Object.entries(fields).map(namedProblem).join('\n');
  }
  return errorText(refusal);
}
