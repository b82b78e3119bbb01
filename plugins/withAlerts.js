module.exports = function withAlerts(config) {
  return config;
};
