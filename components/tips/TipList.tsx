import { View } from 'react-native';
import { LinkRow } from '@/components/ui/LinkRow';
import type { TipNote } from '@/lib/tips/notes';

interface Props {
  notes: readonly TipNote[];
  onOpen: (note: TipNote) => void;
}

export function TipList({ notes, onOpen }: Props) {
  return (
    <View>
      {notes.map((note) => (
        <LinkRow key={note.id} label={note.title} onPress={() => onOpen(note)} />
      ))}
    </View>
  );
}
