import { useKeepAwake } from 'expo-keep-awake';

export function useScreenAwake(): void {
  // Android rejects a release once its activity has gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
