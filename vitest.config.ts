import { defineConfig } from 'vitest/config';

const project = (name: string): { test: { name: string; include: string[]; testTimeout: number } } => ({
  test: { name, include: [`${name}/**/*.test.ts`], testTimeout: 120_000 },
});

export default defineConfig({ test: { projects: [project('core'), project('scripts'), 'server'] } });
