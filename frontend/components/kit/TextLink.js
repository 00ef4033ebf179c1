import { router } from 'expo-router';
import AppText from './AppText';
import Tappable from './Tappable';

/** Underlined text: a link with `href`, a button with `onPress`. */
export default function TextLink({ label, href, className = '', ...props }) {
  return (
    <Tappable
      className={`max-w-full justify-center ${className}`}
      {...(href && { role: 'link', onPress: () => router.push(href) })}
      {...props}
    >
      <AppText variant="small" tone="brand" className="underline">
        {label}
      </AppText>
    </Tappable>
  );
}
