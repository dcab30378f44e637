const path = require('node:path');

/** Stands in for Metro's SVG transformer: a file becomes a host element named after it. */
module.exports = {
  process: (_, filePath) => ({
    code: `module.exports = ${JSON.stringify(path.basename(filePath))};`,
  }),
};
