// Function discovery does not inherit the shell's environment, and without this variable
// Google's libraries probe the cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';

export {};
