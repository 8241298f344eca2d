import { fileURLToPath } from 'node:url';
import { defaultExclude, defineConfig } from 'vitest/config';

const EMULATOR_TESTS = ['**/*.emulator.test.ts', 'firestore-tests/**/*.test.ts'];
const NATIVE_BUILD_TESTS = ['dev/tests/native/**/*.test.ts'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./app/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: [...defaultExclude, ...EMULATOR_TESTS, ...NATIVE_BUILD_TESTS],
        },
      },
      { extends: true, test: { name: 'emulator', include: EMULATOR_TESTS, testTimeout: 120_000 } },
      {
        extends: true,
        test: { name: 'native', include: NATIVE_BUILD_TESTS, hookTimeout: 900_000 },
      },
    ],
  },
});
