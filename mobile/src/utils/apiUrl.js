// CommonJS, because app.config.js runs the same check in Node when the app is built.

function validateApiUrl(apiUrl, { allowsHttp }) {
  const pattern = allowsHttp ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!pattern.test(apiUrl ?? "")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, got ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, "");
}

module.exports = { validateApiUrl };
