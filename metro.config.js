const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const standIns = path.join(__dirname, 'tools/preview/web');

// What a browser lacks, by the end of the file's path. Phone bundles never get here.
const WEB_STAND_INS = [
  [/react-native-tcp-socket\/src\/index\.js$/, 'tcpSocket.ts'],
  [/netinfo\/.*\/internal\/nativeInterface(\.web)?\.[jt]s$/, 'netInfoNative.ts'],
  [/expo-file-system\/src\/index\.ts$/, 'fileSystem.ts'],
  [/src\/navigation\/RootStack\.tsx$/, 'browserGaps.ts'],
  [/src\/services\/usbSerialModule\.ts$/, 'usbSerialModule.ts'],
  [/src\/services\/exportFiles\.ts$/, 'exportFiles.ts'],
];

config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const resolved = context.resolveRequest(context, moduleName, platform);
  if (platform !== 'web' || resolved.type !== 'sourceFile' || context.originModulePath.startsWith(standIns)) {
    return resolved;
  }
  const file = resolved.filePath.replaceAll(path.sep, '/');
  const standIn = WEB_STAND_INS.find(([pattern]) => pattern.test(file));
  return standIn ? { type: 'sourceFile', filePath: path.join(standIns, standIn[1]) } : resolved;
};

module.exports = config;
