import { Asset } from 'expo-asset';

/** A number on a phone, and an address in a browser. */
export type BundledFile = number | string;

async function fetched(file: BundledFile): Promise<Response> {
  const { uri } = Asset.fromModule(file);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Could not load ${uri}`);
  return response;
}

export async function bundledText(file: BundledFile): Promise<string> {
  return (await fetched(file)).text();
}

export async function bundledBase64(file: BundledFile): Promise<string> {
  const bytes = new Uint8Array(await (await fetched(file)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
