// A Jest transform: an asset becomes its file's name, so that fakes can tell assets apart.
const { parse } = require('node:path');

module.exports = {
  process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(parse(path).name)};` }),
};
