/** Resolves a font import to its absolute path, so that tests can load the real typeface. */
module.exports = {
  process: (_source, filename) => ({ code: `module.exports = ${JSON.stringify(filename)};` }),
};
