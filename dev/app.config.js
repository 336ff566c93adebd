const { expo } = require('../app.json');

module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  web: { output: 'single', favicon: '../assets/icon.png' },
  // Native projects and route types are generated from the main root.
  plugins: [],
  experiments: { ...expo.experiments, typedRoutes: false },
};
