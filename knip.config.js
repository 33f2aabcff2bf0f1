// Knip loads app.config.ts, which requires API_URL unless APP_ENV is "development".
process.env.APP_ENV = 'development';

module.exports = {
  workspaces: {
    '.': {
      entry: ['jest.ci.config.js'],
      // The server workspace and expo install these and pin their versions.
      ignoreDependencies: ['@valhallajs/valhallajs', 'expo-modules-core'],
      ignoreBinaries: ['pg_config'],
    },
  },
};
