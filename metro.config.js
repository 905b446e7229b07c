const { getDefaultConfig } = require('expo/metro-config');

// Tree shaking. The flags are set here and not in `.env`, which expo-widgets also reads: its own
// bundle has a separate Metro config, and fails to build with them.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH = '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING = '1';

const config = getDefaultConfig(__dirname);

// Inline requires evaluate each module on first use, so a launch runs only the code that it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
