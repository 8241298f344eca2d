export type PasskeyProvider = object;
