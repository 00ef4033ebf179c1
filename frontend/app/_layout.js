import '../global.css';
import '../locales';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppFrame from '../components/navigation/AppFrame';
import AppProviders from '../providers/AppProviders';

// A link to any screen opens it above the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function App() {
  return (
    <GestureHandlerRootView>
      <AppProviders>
        <AppFrame />
      </AppProviders>
    </GestureHandlerRootView>
  );
}
