import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

async function onDisk(file: number): Promise<File> {
  // In an Android release a picture counts as downloaded while it is only a resource's name.
  // An asset made afresh from that name is copied out to a real file.
  const { localUri, uri } = await Asset.fromModule(file).downloadAsync();
  const address = localUri ?? uri;
  if (address.startsWith('file:')) return new File(address);
  return new File((await Asset.fromURI(address).downloadAsync()).localUri ?? address);
}

export async function bundledText(file: number): Promise<string> {
  return (await onDisk(file)).text();
}

export async function bundledBase64(file: number): Promise<string> {
  return (await onDisk(file)).base64();
}
