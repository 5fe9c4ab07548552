const { getDefaultConfig } = require('expo/metro-config');

// Metro bundles all that a library imports. These two would add half a megabyte of script, and a
// font, that the app never uses.
const STAND_INS = [
  { from: /zod[\\/]v4/, name: /locales\/index\.c?js$/, to: (name) => name.replace('index', 'en') },
  {
    from: /react-native-paper/,
    name: /vector-icons\/MaterialCommunityIcons$/,
    to: () => '@expo/vector-icons/Ionicons',
  },
];

const config = getDefaultConfig(__dirname);
config.resolver.resolveRequest = (context, name, platform) => {
  const standIn = STAND_INS.find(
    (entry) => entry.name.test(name) && entry.from.test(context.originModulePath),
  );
  return context.resolveRequest(context, standIn ? standIn.to(name) : name, platform);
};

module.exports = config;
