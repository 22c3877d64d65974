import { Asset } from 'expo-asset';

import catalog from '@assets/data/catalog.gen.txt';
import cities from '@assets/data/cities.gen.txt';

import type { DataAssetName } from '../platform-services';

/** The files hold JSON. With the extension .json, Metro would compile them into the bundle. */
const ASSET_IDS: Record<DataAssetName, number> = { catalog, cities };

/** Uses no network in a release build, where Android copies the file out of the app's package. */
export async function resolveDataAssetUri(name: DataAssetName): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(ASSET_IDS[name]).downloadAsync();
  return localUri ?? uri;
}
