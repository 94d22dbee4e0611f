const { withXcodeProject } = require('expo/config-plugins');

/**
 * With a source map, Hermes leaves a megabyte of debug tables out of the bytecode, as it does on Android.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    mod.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
      'Release',
    );
    return mod;
  });
