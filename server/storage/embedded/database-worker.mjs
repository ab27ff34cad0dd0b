import '../../typescript-in-thread.mjs';

await import('./database-thread');
