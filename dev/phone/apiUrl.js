import { TurboModuleRegistry } from 'react-native';

const API_PORT = 8000;

/** The dev server runs on the computer whose Metro served this bundle. */
export function getApiUrl() {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  return `http://${new URL(scriptURL).hostname}:${API_PORT}`;
}
