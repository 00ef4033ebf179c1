// A browser keeps the focused field clear of the keyboard by itself.
import { ScrollView, View } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';

export const KeyboardAvoidingView = View;
export const KeyboardStickyView = View;

// The tab stop lets a keyboard scroll a page that holds only text.
export const KeyboardAwareScrollView = (props) => <ScrollView tabIndex={0} {...props} />;
