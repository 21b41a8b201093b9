const { mergeConfig } = require('@react-native/metro-config');
const phoneConfig = require('../../metro.config');

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: {
    getModulesRunBeforeMainModule: () => [],
    getPolyfills: () => [],
  },
  transformer: {
    assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
    publicPath: '/assets/?unstable_path=.',
  },
  server: { port: Number(process.env.PREVIEW_PORT ?? 8090) },
  reporter: {
    update: event => event.error && console.error(event.error.message),
  },
});
