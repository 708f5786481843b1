const buildVariables = require('./buildVariables');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: buildVariables }],
    'react-native-worklets/plugin',
  ],
};
