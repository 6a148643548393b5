import { cpSync } from 'node:fs';
import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    outDir: 'dist/server',
    rolldownOptions: {
      input: { main: 'server/main.ts' },
      output: { entryFileNames: '[name].js', format: 'cjs' },
    },
    ssr: true,
    target: 'node20',
  },
  plugins: [
    {
      name: 'copy-migrations',
      writeBundle: () => {
        cpSync('server/db/migrations', 'dist/server/migrations', { recursive: true });
      },
    },
  ],
  resolve: { tsconfigPaths: true },
});
