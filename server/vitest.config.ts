import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    // A zone far from the stores' zones exposes code that depends on the process zone.
    env: { TZ: 'Pacific/Auckland' },
  },
});
