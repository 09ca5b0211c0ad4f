module.exports = {
  dependencies: {
    // The iOS module supports MFi accessories only, and force-casts an Info.plist key during initialization.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
