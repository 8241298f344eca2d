export type GoogleCredentialProvider = object;
