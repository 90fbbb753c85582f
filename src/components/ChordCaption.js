import AppText from './AppText';

/** A chord symbol below its Roman numeral. `detail` is an optional third line. */
export default function ChordCaption({ symbol, numeral, detail, isOnFill }) {
  const mutedColor = isOnFill ? 'onFill' : 'muted';
  return (
    <>
      <AppText variant="caption" color={mutedColor} isCentered>
        {numeral}
      </AppText>
      <AppText variant="chip" color={isOnFill ? 'onFill' : 'text'} isCentered>
        {symbol}
      </AppText>
      {detail ? (
        <AppText variant="tabLabel" color={mutedColor} isCentered>
          {detail}
        </AppText>
      ) : null}
    </>
  );
}
