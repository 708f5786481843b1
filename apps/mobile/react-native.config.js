module.exports = {
  dependencies: {
    // Each of these is used on one platform only.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
