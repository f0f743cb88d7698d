import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AudioForm } from '@/components/discover/audio-form';
import { EditedEntry } from '@/components/discover/edited-entry';
import { useAllAudio } from '@/src/store/discover/editor';

export function AudioFormScreen({ route }: StaticScreenProps<{ id: string } | undefined>): ReactElement {
  const query = useAllAudio();
  const id = route.params?.id;
  if (!id) return <AudioForm />;
  return (
    <EditedEntry id={id} query={query}>
      {(item) => <AudioForm item={item} />}
    </EditedEntry>
  );
}
