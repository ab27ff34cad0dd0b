// npm runs this before it packs, and when it installs from a git URL. It also runs it on any install in a
// checkout, where nothing need be built yet.
if (!['install', 'ci'].includes(process.env.npm_command ?? '')) await import('./set-up.mjs');
