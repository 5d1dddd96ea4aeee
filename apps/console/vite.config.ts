import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/console/',
  plugins: [react()],
  // The content policy allows fonts and images from our own origin, not as data URLs.
  build: { assetsInlineLimit: 0 },
});
