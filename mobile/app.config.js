const { validateApiUrl } = require("./src/utils/apiUrl");

module.exports = ({ config }) => {
  // Expo sets NODE_ENV to "production" when it bundles a release.
  if (process.env.NODE_ENV === "production") {
    validateApiUrl(process.env.EXPO_PUBLIC_API_URL, { allowsHttp: false });
  }
  return config;
};
