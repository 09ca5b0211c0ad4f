import {defineConfig} from 'vitest/config';

// Vitest runs plain TypeScript (*.test.ts). Jest runs the screens (*.test.tsx).
export default defineConfig({
  // The shared tsconfig leaves JSX to Metro.
  oxc: {jsx: {runtime: 'automatic'}},
  test: {
    include: ['{__tests__,dev,domain}/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
