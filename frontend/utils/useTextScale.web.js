const USUAL_FONT_SIZE = 16;

// react-native-web reports a `fontScale` of 1 whatever the browser's text size.
export const useTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
