import { useDesk, usePlan } from '@/blocks/party/context';
import { useSavedAsTyped } from '@/blocks/useSavedAsTyped';
import type { Bound } from '@/components/form/useForm';
import { readThought, reflect, reflectionOf, type Thoughts } from '@/domain/keepsakes/reflection';

export function useThought(name: keyof Thoughts): Bound<string> {
  const { edit } = useDesk();
  return useSavedAsTyped(
    reflectionOf(usePlan())[name],
    (text) => edit((plan) => reflect(plan, { [name]: text })),
    readThought,
  );
}
