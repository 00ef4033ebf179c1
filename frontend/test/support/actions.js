import { fireEventAsync, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../../components/navigation/TabBar';

// Each waits for its target, and then for the form validation that it sets off.

export const press = async (name, role = 'button') =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

export const openTab = (name) => press(new RegExp(`^${name}(,|$)`), TAB_ROLE);
