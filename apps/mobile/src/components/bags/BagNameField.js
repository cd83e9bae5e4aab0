import { TextField } from '../../design-system';

export default function BagNameField(props) {
  return (
    <TextField
      label="Bag name"
      placeholder="Tournament, Woods, Backups…"
      autoCapitalize="words"
      enterKeyHint="done"
      {...props}
    />
  );
}
