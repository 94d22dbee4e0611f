import { Asset } from 'expo-asset';

async function fetched(file: number): Promise<Response> {
  const { uri } = Asset.fromModule(file);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Could not load ${uri}`);
  return response;
}

export async function bundledText(file: number): Promise<string> {
  return (await fetched(file)).text();
}

export async function bundledBase64(file: number): Promise<string> {
  const bytes = new Uint8Array(await (await fetched(file)).arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}
