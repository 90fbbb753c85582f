import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../constants/layout';
import { filterByQuery } from '../lib/text';
import AppText from './AppText';
import ItemList from './ItemList';
import OptionRow from './OptionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

/** Inserts a `{ heading }` row before each run of options with the same `group`. */
function insertHeadings(options) {
  return options.flatMap((option, index) =>
    option.group === options[index - 1]?.group ? [option] : [{ heading: option.group }, option],
  );
}

function OptionList({ options, value, onSelect, searchLabel }) {
  const [query, setQuery] = useState('');
  const getSearchText = ({ label, description, group, keywords }) =>
    [label, description, group, keywords].join(' ');
  const rows = insertHeadings(filterByQuery(options, query, getSearchText));

  const renderRow = ({ item }) =>
    item.heading ? (
      <AppText variant="sectionLabel" color="muted" role="heading" style={styles.heading}>
        {item.heading}
      </AppText>
    ) : (
      <OptionRow
        title={item.label}
        description={item.description}
        isSelected={item.value === value}
        onPress={() => onSelect(item.value)}
      />
    );

  return (
    <>
      {searchLabel && (
        <SearchField label={searchLabel} placeholder={searchLabel} value={query} onChangeText={setQuery} />
      )}
      <ItemList
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => (row.heading ? 'heading' : 'option')}
        ListEmptyComponent={
          <AppText color="secondary" isCentered style={styles.heading}>
            Nothing matches. Try a shorter name.
          </AppText>
        }
      />
    </>
  );
}

/**
 * A single choice from a long list, which closes on selection. It is searchable when it has a `searchLabel`.
 * Each option is `{ value, label, description?, group?, keywords? }`.
 */
export default function PickerSheet({ title, options, value, onChange, onClose, searchLabel }) {
  function selectValue(selectedValue) {
    onClose();
    onChange(selectedValue);
  }
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <OptionList options={options} value={value} onSelect={selectValue} searchLabel={searchLabel} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 12, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
