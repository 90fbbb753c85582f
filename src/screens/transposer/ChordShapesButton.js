import { useState } from 'react';

import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import ChordShapes from './ChordShapes';

export default function ChordShapesButton({ symbols, capoFret }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="grid-outline" label="Show chord shapes" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Chord shapes" onClose={() => setIsOpen(false)}>
          <AppText color="secondary">
            Tap a shape to hear it.{capoFret > 0 && ` Frets count from the capo on fret ${capoFret}.`}
          </AppText>
          <ChordShapes symbols={symbols} capoFret={capoFret} />
        </Sheet>
      )}
    </>
  );
}
