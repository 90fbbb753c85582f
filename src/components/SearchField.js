import Icon from './Icon';
import IconButton from './IconButton';
import TextField, { VERBATIM_INPUT_PROPS } from './TextField';

export default function SearchField({ value, onChangeText, ...fieldProps }) {
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      isLabelVisible={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      leading={<Icon name="search-outline" color="muted" />}
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" color="muted" label="Clear text" onPress={() => onChangeText('')} />
        )
      }
      {...fieldProps}
    />
  );
}
