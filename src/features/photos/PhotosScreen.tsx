import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { usePlan } from '@/blocks/party/context';
import { ToolFrame } from '@/blocks/party/ToolFrame';
import { type Action, Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Empty } from '@/components/Empty';
import { Meter } from '@/components/Meter';
import { Footnote } from '@/components/Section';
import { addPhotos, useAddingPhotos } from '@/data/photos/intake';
import { isGalleryFull } from '@/domain/keepsakes/photos';
import { LIMITS } from '@/domain/limits';

import { PhotoGrid } from './PhotoGrid';
import { PhotoViewer } from './PhotoViewer';

export function PhotosScreen(): ReactElement {
  const plan = usePlan();
  const { party, photos } = plan;
  const adding = useAddingPhotos(party.id);
  const [denied, setDenied] = useState(false);
  const [viewing, setViewing] = useState<number>();
  const empty = photos.length === 0 && !adding;
  const full = isGalleryFull(plan);

  const add: Action = {
    icon: 'add',
    label: adding ? 'Adding photos…' : 'Add photos',
    onPress: async () => setDenied(!(await addPhotos(party.id))),
  };

  return (
    <ToolFrame
      tool="photos"
      subtitle={`${photos.length}/${LIMITS.photos}`}
      footer={!empty && <Button {...add} disabled={full || adding} />}
    >
      {denied && (
        <View role="alert">
          <Callout
            tone="caution"
            icon="lock"
            message="Photo access is turned off for Bunting. Allow it in your phone's settings, then add your photos."
            action={{ label: 'Open Settings', onPress: () => openSettings() }}
          />
        </View>
      )}
      {empty ? (
        <Empty
          art="1f5bc-fe0f"
          title="Keep the best moments"
          message={`Choose up to ${LIMITS.photos} photos of ${party.childName}'s party to keep here, on this device only.`}
          action={add}
        />
      ) : (
        <>
          <Meter label="Photos kept" value={photos.length} max={LIMITS.photos} />
          {full && <Callout message="The gallery is full. Delete a photo to make room." />}
          <PhotoGrid photos={photos} expecting={adding && !full} onOpen={setViewing} />
          <Footnote>These are copies, kept on this device without their location.</Footnote>
        </>
      )}
      {viewing !== undefined && (
        <PhotoViewer startAt={viewing} onClose={() => setViewing(undefined)} />
      )}
    </ToolFrame>
  );
}
