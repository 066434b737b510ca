import { createSigner, createVerifier } from 'fast-jwt';
import { deriveKey } from '../../derive-key.ts';

const KEY_PURPOSE = 'session-token';

interface SessionClaims {
  sid: string;
}

/** The token has no expiry of its own: the session row that it names is checked on every request. */
export function signSessionToken(appSecret: string, sessionId: string): string {
  const signClaims = createSigner<SessionClaims>({ key: deriveKey(appSecret, KEY_PURPOSE), algorithm: 'HS256' });
  return signClaims({ sid: sessionId });
}

/** The verifier returns the token's session id, or `undefined` for an invalid token. */
export function createSessionTokenVerifier(appSecret: string): (token: string) => string | undefined {
  // The cache holds only whether a signature is valid, which never changes.
  const verifyToken = createVerifier({ key: deriveKey(appSecret, KEY_PURPOSE), algorithms: ['HS256'], cache: true });
  return (token) => {
    try {
      return (verifyToken(token) as SessionClaims).sid;
    } catch {
      return undefined;
    }
  };
}
