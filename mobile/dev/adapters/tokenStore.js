const TOKEN_KEY = "otonari-preview-token";

export const readToken = async () => localStorage.getItem(TOKEN_KEY);

export const writeToken = async (token) => localStorage.setItem(TOKEN_KEY, token);

export const deleteToken = async () => localStorage.removeItem(TOKEN_KEY);
