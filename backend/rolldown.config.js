import { defineConfig } from 'rolldown';

// core/ is TypeScript source, so it is compiled in. Every other package stays in node_modules.
export default defineConfig({
  input: ['src/main.ts', 'src/migrate.ts', 'src/promote-admin.ts'],
  platform: 'node',
  tsconfig: 'tsconfig.json',
  external: /^(?!@remanso\/|@oxc-project\/runtime|\w:)[@a-z]/,
  output: { dir: 'dist', cleanDir: true, sourcemap: true, keepNames: true },
});
