const path = require('node:path');

const SOURCE = path.join(__dirname, 'src');

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Metro also loads these settings with no file, which a plain pattern would refuse.
      test: (file) => Boolean(file?.startsWith(SOURCE)) && !file.endsWith('.test.js'),
      // Nothing is memoised by hand, so a component that the compiler would pass over fails the build.
      plugins: [['babel-plugin-react-compiler', { panicThreshold: 'all_errors' }]],
    },
  ],
};
