import { act, fireEvent, screen } from 'expo-router/testing-library';

// Each waits for its control, and for the validation or request that it sets off.

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Types into fields by their labels. */
export async function fill(texts) {
  for (const [label, text] of Object.entries(texts)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
}
