import type {tokenStorage as phoneTokenStorage} from './token';

const KEY = 'accessToken';

export const tokenStorage: typeof phoneTokenStorage = {
  read: async () => localStorage.getItem(KEY),
  write: async token => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
