import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  build: {
    // The content policy allows fonts from our own origin, and not as data URLs.
    assetsInlineLimit: 0,
    // React changes less often than the console, so browsers can keep it across releases.
    rolldownOptions: {
      output: {
        codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react(-dom)?[\\/]/ }] },
      },
    },
  },
});
