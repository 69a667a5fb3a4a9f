// Unlike require(), `extends` adds the shared file to Metro's cache key.
module.exports = { extends: "../babel.config.js" };
