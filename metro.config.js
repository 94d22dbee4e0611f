const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const STAND_INS = new Map([['@/native/billing', 'dev/billing']]);
if (process.env.BUNTING_DEMO === '1') {
  STAND_INS.set('@react-native-async-storage/async-storage', 'dev/demoStorage');
}

const SOURCE = path.join(__dirname, 'src', path.sep);
const NEVER_SHIPPED = ['dev', 'test'].map((folder) => path.join(__dirname, folder, path.sep));

// Resolution is never cached, so a test build cannot leak into the next production one.
config.resolver.resolveRequest = (context, name, platform) => {
  const rehearsing = context.dev || process.env.BUNTING_TEST_BUILD === '1';
  const standIn = rehearsing && context.originModulePath.startsWith(SOURCE) && STAND_INS.get(name);
  const request = standIn ? path.join(__dirname, standIn) : name;
  const resolution = context.resolveRequest(context, request, platform);

  if (!rehearsing && NEVER_SHIPPED.some((folder) => resolution.filePath?.startsWith(folder))) {
    throw new Error(`${context.originModulePath} brings ${name} into a production bundle.`);
  }
  return resolution;
};

// A module is evaluated when it is first used, so a launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
