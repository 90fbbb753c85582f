import { useState } from 'react';

import { EVERYDAY_SCALE_IDS } from '../constants/scales';
import { getScaleById, SCALE_DEFINITIONS } from '../lib/theory/scales';
import PickerButton from './PickerButton';
import PickerSheet from './PickerSheet';

function createOption({ id, name, aliases, degrees, family }, group) {
  const names = [name, ...aliases];
  // "whole-tone" is searched without its hyphen, and "flat 2" means b2.
  const nameVariants = names.flatMap((text) => [
    text.replaceAll(' ', ''),
    text.replaceAll('#', 'sharp ').replace(/b(?=\d)/g, 'flat '),
  ]);
  return {
    value: id,
    label: name,
    description: degrees.join('  '),
    keywords: [...nameVariants, family, 'scale'].join(' '),
    group,
  };
}

const OPTIONS = [
  ...EVERYDAY_SCALE_IDS.map((id) => createOption(getScaleById(id), 'Everyday')),
  ...SCALE_DEFINITIONS.filter(({ id }) => !EVERYDAY_SCALE_IDS.includes(id)).map((scale) =>
    createOption(scale, scale.family),
  ),
];

/** Selects a ScaleDef from a searchable sheet. */
export default function ScalePickerButton({ scale, onChange, style }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PickerButton label="Scale" valueText={scale.name} onPress={() => setIsSheetOpen(true)} style={style} />
      {isSheetOpen && (
        <PickerSheet
          title="Scale"
          searchLabel="Search scales"
          options={OPTIONS}
          value={scale.id}
          onChange={(scaleId) => onChange(getScaleById(scaleId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
