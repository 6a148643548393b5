import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'vite';

const WORKER_ENTRY_DIRECTORY = 'server/workers/entries';

const workerInputs = Object.fromEntries(
  readdirSync(WORKER_ENTRY_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => [
      `entries/${path.parse(fileName).name}`,
      path.join(WORKER_ENTRY_DIRECTORY, fileName),
    ]),
);

export default defineConfig({
  build: {
    outDir: 'dist/server',
    rolldownOptions: {
      input: { main: 'server/main.ts', ...workerInputs },
      // Chunks stay beside main.js, because modules locate files from `__dirname`.
      output: { chunkFileNames: '[name]-[hash].js', entryFileNames: '[name].js', format: 'cjs' },
    },
    ssr: true,
    target: 'node20',
  },
  plugins: [
    {
      name: 'copy-migrations',
      writeBundle() {
        const { outDir } = this.environment.config.build;
        cpSync('server/db/migrations', path.join(outDir, 'migrations'), { recursive: true });
      },
    },
  ],
  resolve: { tsconfigPaths: true },
});
