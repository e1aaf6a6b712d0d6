// BASE_PATH=/pipes makes a web build for that sub-path of a site. Everything else is in app.json.
module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl: require('./scripts/base-path').BASE_PATH },
});
