import AppText from '../kit/AppText';
import { openStatusText } from './hoursWords';
import { useWallClock } from './useWallClock';

/** "Open", "Closed" or "Hours unknown" by the device's clock. Other props go to the text. */
export default function OpenStatus({ hours, ...props }) {
  return (
    <AppText variant="small" tone="muted" {...props}>
      {openStatusText(hours, useWallClock())}
    </AppText>
  );
}
