import { Platform, Pressable } from 'react-native';

const TOGGLE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a 44-point target that dims while pressed. */
export default function Tappable({ role = 'button', disabled, onPress, className = '', ...props }) {
  // react-native-web answers the space bar only on buttons.
  const needsSpaceBar = Platform.OS === 'web' && TOGGLE_ROLES.includes(role) && !disabled;

  function pressOnSpace(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-50' : ''} ${className}`}
      {...(needsSpaceBar && { onKeyDown: pressOnSpace })}
      {...props}
    />
  );
}
