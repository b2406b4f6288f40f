import {TurboModuleRegistry, type TurboModule} from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

/** babel.config.js replaces it with HARIBIYORI_API_URL in a release bundle. */
declare const __RELEASE_API_URL__: string;

interface SourceCodeModule extends TurboModule {
  getConstants(): {scriptURL: string};
}

/** The development server runs on Metro's computer, whose address differs for each device. */
function getDevelopmentApiUrl(): string {
  const {scriptURL} =
    TurboModuleRegistry.getEnforcing<SourceCodeModule>(
      'SourceCode',
    ).getConstants();
  const {hostname} = new URL(scriptURL);
  if (!hostname) {
    throw new Error(
      `A debug build must load its bundle from Metro, got scriptURL ${scriptURL}`,
    );
  }
  return `http://${hostname}:${DEVELOPMENT_API_PORT}`;
}

export function getApiUrl(): string {
  return __DEV__ ? getDevelopmentApiUrl() : __RELEASE_API_URL__;
}
