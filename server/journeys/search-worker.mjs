import '../typescript-in-thread.mjs';

export default (await import('./search-thread')).default;
