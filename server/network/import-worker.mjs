import '../typescript-in-thread.mjs';

await import('./import-thread');
