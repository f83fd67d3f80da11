const path = require('node:path');

module.exports = {
  // Autolinking and codegen treat each entry as an installed library.
  dependencies: {
    'single-app-lock': {
      root: path.join(__dirname, 'modules', 'single-app-lock'),
    },
  },
};
