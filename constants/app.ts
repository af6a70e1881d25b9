import appConfig from "../app.json";

export const APP_VERSION = appConfig.expo.version;
export const URL_SCHEME = appConfig.expo.scheme;
export const [APP_GROUP_ID = ""] =
  appConfig.expo.ios.entitlements["com.apple.security.application-groups"];
