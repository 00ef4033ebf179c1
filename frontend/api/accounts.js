import { client } from './client';

export const createAccount = async (details) => (await client.post('/accounts', details)).data;

export const createSession = async (credentials) =>
  (await client.post('/sessions', credentials)).data;

export const endSession = (token) => client.delete('/sessions/current', { token });

export const eraseAccount = () => client.delete('/me');

export const changePassword = (passwords) => client.put('/me/password', passwords);

export const resetPassword = (reset) => client.post('/password-resets', reset);

export const fetchCredits = async () => (await client.get('/credits')).data.items;
