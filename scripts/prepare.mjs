// npm runs this before it packs, and when another project installs this one from a git URL. It also runs it
// after any install in the checkout itself, where nothing need be built yet.
const askedFromHere = process.env.INIT_CWD?.startsWith(process.cwd());
if (!askedFromHere || ['pack', 'publish'].includes(process.env.npm_command ?? '')) await import('./set-up.mjs');
