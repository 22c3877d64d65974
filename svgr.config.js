// SVGO is left out: it would shorten the per-file id prefixes that keep the artwork's ids unique.
module.exports = { plugins: ['@svgr/plugin-jsx'] };
