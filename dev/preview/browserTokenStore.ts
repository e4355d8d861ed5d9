import type { TokenStore } from '@stayfob/mobile/src/api/TokenStore';

const TOKEN_KEY = 'stayfob.token';

export const browserTokenStore: TokenStore = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  deleteToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
