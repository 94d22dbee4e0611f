import { BackHandler } from 'react-native';

export function onBackKey(handle: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => listener.remove();
}
