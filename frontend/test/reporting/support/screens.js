import { addDays, localDate } from '@fee-guide/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { setConnected } from '../../support/device';
import { createStandIn, renderApp } from '../../support/renderApp';

export const POST = 'POST /restaurants/:id/reports';
export const WAITING = /Your report is waiting to be sent/;

// Made anew before each test.
export let api, user, restaurant;

export const open = (url = `/restaurant/${restaurant.id}`) => renderApp(url, { api, user });
// Unlike the shared `press`, these do not await the handler, so a test can go on past a held submit.
export const tap = (control) => act(async () => void fireEvent.press(control));
export const press = async (name) => tap(await screen.findByRole('button', { name }));
export const goTo = (tab) => act(async () => router.dismissTo(tab));
export const posts = () => api.requests.filter(({ route }) => route === POST);
export const onServer = () => api.data.reports.filter(({ status }) => status === 'active');
export const daysAgo = (days) => addDays(localDate(new Date()), -days);
export const storedKeys = async (part) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));
export const queueKeys = () => storedKeys('/queue/');

export async function chip(group, name) {
  const labelled = await screen.findAllByLabelText(group);
  const chips = labelled.find(({ props }) => props.role === 'radiogroup');
  return within(chips).getByRole('radio', { name });
}

export const choose = async (group, name) => tap(await chip(group, name));

export async function report(amount = '4%', day) {
  await press('Report fees');
  if (day) await choose('Visit date', day);
  await choose('Service charge', amount);
  await press('Submit report');
}

export async function openThenGoOffline() {
  const app = await open();
  await screen.findByRole('button', { name: 'Report fees' });
  await act(async () => setConnected(false));
  const mend = api.fail('*');

  function reconnect() {
    mend();
    return act(async () => setConnected(true));
  }
  return { app, reconnect };
}

beforeEach(() => {
  api = createStandIn();
  user = api.addUser();
  restaurant = api.addRestaurant({ name: 'Copper Ladle' });
});
