import { foldText } from '@bagwright/discs';

import { Chip, ChipStrip } from '../../design-system';

const MOST_SHOWN = 20;

/** Chips that complete a free-text field. They narrow as the player types. */
export default function Suggestions({ names, text, onPick }) {
  const typed = foldText(text);
  const placeIn = (name) => foldText(name).indexOf(typed);
  const shown = names.includes(text)
    ? names
    : names.filter((name) => placeIn(name) >= 0).sort((a, b) => placeIn(a) - placeIn(b));
  if (shown.length === 0) return null;

  return (
    <ChipStrip>
      {shown.slice(0, MOST_SHOWN).map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={name}
          selected={name === text}
          onPress={() => onPick(name === text ? '' : name)}
        />
      ))}
    </ChipStrip>
  );
}
