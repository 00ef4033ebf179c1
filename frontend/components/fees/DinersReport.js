import Notice from '../kit/Notice';
import { dinersReportText } from './feeWords';

/** For use on a panel. Shows nothing unless diners contradict the owner's `fee`. */
export default function DinersReport({ fee, currency }) {
  const text = fee && dinersReportText(fee, currency);
  return text ? <Notice tone="plain" icon="people" title={text} /> : null;
}
