import '../global.css';
import '../theme/coveredScreens.css';
import '../locales';
import '../utils/zodWithoutEval';
import CrashBoundary from '../components/crash/CrashBoundary';
import AppFrame from '../components/navigation/AppFrame';
import GestureRoot from '../components/navigation/GestureRoot';
import { startCrashReports } from '../crashReports';
import AppProviders from '../providers/AppProviders';

startCrashReports();

// A link to any screen opens it above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function App() {
  return (
    <GestureRoot>
      <CrashBoundary>
        <AppProviders>
          <AppFrame />
        </AppProviders>
      </CrashBoundary>
    </GestureRoot>
  );
}
