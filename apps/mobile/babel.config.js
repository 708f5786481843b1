const buildVariables = require('./buildVariables');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      test: ['./index.js', './dev/index.js'],
      plugins: [['transform-inline-environment-variables', { include: buildVariables }]],
    },
  ],
};
