import { memo } from 'react';

import ScrollingRow from '../../components/ScrollingRow';
import ShapeTile from '../../components/ShapeTile';
import { assignFingers } from '../../lib/guitar/fingering';

const DIAGRAM_WIDTH = 124;

const TriadTile = memo(function TriadTile({ tile: { title, name, frets, noteNames }, isSelected, onPlay }) {
  const fretsText = frets.filter((fret) => fret !== null).join('-') || 'Out of reach';
  return (
    <ShapeTile
      label={`Play ${name}, ${fretsText}`}
      title={title}
      caption={fretsText}
      frets={frets}
      fingers={assignFingers(frets) ?? undefined}
      chordToneNames={noteNames}
      width={DIAGRAM_WIDTH}
      isSelected={isSelected}
      onPress={() => onPlay(frets)}
    />
  );
});

/** A scrolling row of TriadTiles, as `buildTriadChart` returns them. */
export default function TriadTileRow({ tiles, selectedIndex, onPlay }) {
  return (
    <ScrollingRow selectedIndex={selectedIndex}>
      {tiles.map((tile, index) => (
        <TriadTile key={index} tile={tile} isSelected={index === selectedIndex} onPlay={onPlay} />
      ))}
    </ScrollingRow>
  );
}
