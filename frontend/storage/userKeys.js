/** All that belongs to one account lies in one folder of keys, to be erased together. */
export const userFolder = (userId) => `users/${userId}/`;
