import { memo } from 'react';
import { Pressable } from 'react-native';

import { getTintColor } from '../../constants/colors';
import { useStyles } from '../../hooks/useStyles';
import { getPositionPitch, STRING_NUMBERS } from '../../lib/guitar/strings';
import { formatNoteName } from '../../lib/theory/notes';
import { OPEN_COLUMN_WIDTH } from './geometry';

const FretCell = memo(function FretCell({
  geometry,
  string,
  fret,
  noteName,
  description,
  isMarked,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const width = fret === 0 ? OPEN_COLUMN_WIDTH : geometry.fretWidth;
  const height = geometry.stringSpacing;
  const bounds = {
    left: geometry.getCellX(fret) - width / 2,
    top: geometry.getStringY(string) - height / 2,
    width,
    height,
  };
  const labelParts = [`String ${string}`, fret === 0 ? 'open' : `fret ${fret}`, noteName, description];
  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isMarked}
      onPress={() => onPress({ string, fret })}
      style={({ pressed }) => [styles.cell, bounds, pressed && styles.pressed]}
    />
  );
});

/** The touch targets over `frets`, each labelled like "String 5, fret 3, C". */
export default function FretCells({
  geometry,
  frets,
  markers,
  tuningPitches,
  enharmonic,
  hidesNoteNames,
  onPress,
}) {
  const markersByKey = new Map(markers.map((marker) => [`${marker.string}/${marker.fret}`, marker]));
  return STRING_NUMBERS.flatMap((string) =>
    frets.map((fret) => {
      const key = `${string}/${fret}`;
      return (
        <FretCell
          key={key}
          geometry={geometry}
          string={string}
          fret={fret}
          noteName={
            hidesNoteNames
              ? null
              : formatNoteName(getPositionPitch({ string, fret }, tuningPitches), enharmonic)
          }
          description={markersByKey.get(key)?.description}
          isMarked={markersByKey.has(key)}
          onPress={onPress}
        />
      );
    }),
  );
}

const createStyles = (colors) => ({
  cell: { position: 'absolute' },
  pressed: { backgroundColor: getTintColor(colors.accent) },
});
