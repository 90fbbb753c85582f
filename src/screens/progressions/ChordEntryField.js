import IconButton from '../../components/IconButton';
import TextField, { VERBATIM_INPUT_PROPS } from '../../components/TextField';

/** A field for one or more chord names. The return key closes the keyboard only when the field is empty. */
export default function ChordEntryField({ value, onSubmit, ...fieldProps }) {
  const isEmpty = value === '';
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      label="Chords to add"
      isLabelVisible={false}
      placeholder="Type any chords: Am7 D/F#"
      value={value}
      returnKeyType="go"
      submitBehavior={isEmpty ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={isEmpty ? undefined : onSubmit}
      trailing={<IconButton icon="add-circle" label="Add typed chords" onPress={onSubmit} />}
      {...fieldProps}
    />
  );
}
