/** Resolves a font import to the file's bytes, so that tests lay text out in the real typeface. */
module.exports = {
  process: (_source, filename) => ({
    code: `module.exports = new Uint8Array(require('node:fs').readFileSync(${JSON.stringify(filename)}));`,
  }),
};
