import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

// Flags and layouts from WebAuthn Level 2, sections 6.1 and 6.5.
const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

const computeDigest = (data) => createHash('sha256').update(data).digest();
const encodeBytes = (bytes) => Buffer.from(bytes).toString('base64url');
const decodeBytes = (text) => new Uint8Array(Buffer.from(text, 'base64url'));

/** Holds one ES256 passkey whose signature counter stays 0, like a synced passkey. */
export function createSoftwareAuthenticator(defaultOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const credentialId = randomBytes(16);
  const id = encodeBytes(credentialId);
  let userHandle;
  const createHeader = (rpId, flags) =>
    Buffer.concat([computeDigest(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  return {
    createAttestation({ challenge, rp, user }) {
      userHandle = user.id;
      const { x, y } = publicKey.export({ format: 'jwk' });
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, decodeBytes(x)],
        [-3, decodeBytes(y)],
      ]);
      const authData = Buffer.concat([
        createHeader(rp.id, USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL_DATA),
        Buffer.alloc(16),
        Buffer.from([0, credentialId.length]),
        credentialId,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = new Map(
        Object.entries({ fmt: 'none', attStmt: new Map(), authData: new Uint8Array(authData) }),
      );
      const clientData = JSON.stringify({
        type: 'webauthn.create',
        challenge,
        origin: defaultOrigin,
      });
      return {
        id,
        response: {
          clientDataJSON: encodeBytes(clientData),
          attestationObject: encodeBytes(isoCBOR.encode(attestation)),
        },
      };
    },
    createAssertion({ challenge, rpId }, { origin = defaultOrigin, isUserVerified = true } = {}) {
      const authenticatorData = createHeader(
        rpId,
        USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0),
      );
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin });
      const signature = sign(
        'sha256',
        Buffer.concat([authenticatorData, computeDigest(clientData)]),
        privateKey,
      );
      return {
        id,
        response: {
          clientDataJSON: encodeBytes(clientData),
          authenticatorData: encodeBytes(authenticatorData),
          signature: encodeBytes(signature),
          userHandle,
        },
      };
    },
  };
}
