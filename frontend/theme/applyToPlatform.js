import { Appearance } from 'react-native';

/** Makes the keyboard, pickers and system dialogs follow the chosen appearance. */
export function applyToPlatform(preference) {
  Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
}
