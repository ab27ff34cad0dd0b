import '../../typescript-in-thread.mjs';

export default (await import('./live-thread')).default;
