import { errorText } from '../../utils/errorText';
import RetryNotice from '../kit/RetryNotice';

export default function FetchFailure({ query, onRetry }) {
  return (
    <RetryNotice
      tone="error"
      text={errorText(query.error)}
      busy={query.isFetching}
      className="mx-4 mb-2.5"
      onRetry={onRetry}
    />
  );
}
