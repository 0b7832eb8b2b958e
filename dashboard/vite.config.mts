import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/dashboard/',
  plugins: [react()],
  resolve: {
    tsconfigPaths: true,
    // The app imports its vehicle drawings as text.
    alias: [{ find: /(\/vehicles\/\w+\.svg)$/, replacement: '$1?raw' }],
  },
  // An SVG <use> element cannot refer to a data URL.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1000 },
  server: {
    port: 5173,
    strictPort: true,
    proxy: { '^/(auth|fleet|legal|photos)': 'http://127.0.0.1:8000' },
  },
});
