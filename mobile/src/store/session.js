import { observable } from "@legendapp/state";

export const session$ = observable({
  user: null,
  token: null,
  // Set by a 401 or a rejected socket handshake, until the next sign-in.
  isTokenRejected: false,
});

export const getSessionUserId = () => session$.user.peek()?.id;
