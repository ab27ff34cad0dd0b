module.exports = { presets: ['babel-preset-expo'], plugins: ['./scripts/inline-icons.cjs'] };
