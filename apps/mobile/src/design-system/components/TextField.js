import Field from './Field';
import InputBox from './InputBox';

export default function TextField({ label, hint, error, style, inputStyle, ...props }) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        style={inputStyle}
        {...props}
      />
    </Field>
  );
}
