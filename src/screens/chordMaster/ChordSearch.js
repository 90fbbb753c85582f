import ChipRow from '../../components/ChipRow';
import SearchField from '../../components/SearchField';
import { suggestChordSymbols } from '../../lib/theory/chordSearch';
import { parseChordSymbol } from '../../lib/theory/chordSymbols';

/** A search field that offers completions for a partly typed chord, and explains text that is no chord. */
export default function ChordSearch({ query, rootName, onChangeQuery }) {
  const isUnrecognized = query.trim() !== '' && !parseChordSymbol(query);
  const suggestions = isUnrecognized ? suggestChordSymbols(query, rootName) : [];
  const hasError = isUnrecognized && suggestions.length === 0;
  return (
    <>
      <SearchField
        label="Search chords"
        placeholder="Search: Cmaj7, F#m7b5, D/F#"
        value={query}
        onChangeText={onChangeQuery}
        errorMessage={hasError && "That isn't a chord name. Try one like Am7 or D/F#."}
      />
      {suggestions.length > 0 && (
        <ChipRow
          label="Suggestions"
          options={suggestions.map((symbol) => ({ value: symbol, label: symbol }))}
          onChange={onChangeQuery}
        />
      )}
    </>
  );
}
