/** Props that make a field's return key move to the form's field `name`. */
export const thenFocus = (form, name) => ({
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  // react-native-web knows only the older name of `submitBehavior`.
  blurOnSubmit: false,
  onSubmitEditing: () => form.setFocus(name),
});
