import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FilterChip from '../../components/FilterChip';
import PickerButton from '../../components/PickerButton';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import { SPACE } from '../../constants/layout';
import { KEY_CHOICES } from '../../constants/songs';
import { parseKeyName } from '../../lib/theory/keys';

/** A button that opens the keys of `keyTypes`. `children` go above them in the sheet. */
export default function KeyPicker({ label, title, keyTypes, selectedKey, onChange, children }) {
  const [isOpen, setIsOpen] = useState(false);

  function selectKey(keyName) {
    setIsOpen(false);
    onChange(parseKeyName(keyName));
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={selectedKey?.name ?? '–'}
        isDisabled={!selectedKey}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {children}
          {keyTypes.map((keyType) => (
            <Section key={keyType} title={`${keyType} keys`}>
              <View role="radiogroup" style={styles.grid}>
                {KEY_CHOICES[keyType].map((keyName) => (
                  <FilterChip
                    key={keyName}
                    title={keyName}
                    isSelected={keyName === selectedKey.name}
                    onPress={() => selectKey(keyName)}
                    style={styles.chip}
                  />
                ))}
              </View>
            </Section>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  chip: { minWidth: 62 },
});
