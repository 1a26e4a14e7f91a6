import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** SHA-256 in base64url, which is also PKCE's S256 transformation. */
export const digest = (text) => hash('sha256', text, 'base64url');

/** SHA-256 in hexadecimal, the form that the app's digests take. */
export const hexDigest = (text) => hash('sha256', text, 'hex');
