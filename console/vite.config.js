import react from '@vitejs/plugin-react';

export default {
  base: '/console/',
  plugins: [react()],
  // MapLibre is a megabyte by itself, and loads only with the venue form.
  build: { chunkSizeWarningLimit: 1200 },
  // In production the console and the API share an origin.
  server: { proxy: { '^/(admin|auth|media|streets)\\b': `http://localhost:${process.env.PORT ?? 4000}` } },
};
