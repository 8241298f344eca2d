module.exports = {
  dependencies: {
    // The library implements iOS only, and its Android project does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
  },
};
