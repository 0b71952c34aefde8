const { firebase } = require("./config/settings");

// Firebase links itself in unless told not to, and then stops a build that lacks its files.
const platforms = {
  ...(!firebase.android && { android: null }),
  ...(!firebase.ios && { ios: null }),
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
