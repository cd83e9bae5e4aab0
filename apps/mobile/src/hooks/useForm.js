import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { shallowEqual } from 'react-redux';

/**
 * Holds what was typed, as typed. `errorsOf(values)` gives messages by field, in screen order. A
 * field's error shows from when it is left or the form is submitted until it is fixed.
 * `settle(values)` may rewrite the values at those two moments.
 */
export default function useForm(initialValues, errorsOf, settle = (values) => values) {
  const [start] = useState(initialValues);
  const [{ values, flagged }, setState] = useState({ values: start, flagged: [] });
  const [refusal, setRefusal] = useState(null);
  const inputs = useRef({});

  // In an effect, since the field may have been folded away until its error showed.
  useEffect(() => {
    if (!refusal) return;
    inputs.current[refusal.name]?.focus();
    AccessibilityInfo.announceForAccessibility(refusal.message);
  }, [refusal]);

  const update = (nextOf, namesToFlag = []) => setState((state) => {
    const next = nextOf(state.values);
    const watched = [...state.flagged, ...namesToFlag];
    const failing = Object.keys(errorsOf(next));
    return { values: next, flagged: failing.filter((name) => watched.includes(name)) };
  });
  const change = (changes) => update((current) => ({ ...current, ...changes }));
  const errors = Object.fromEntries(
    Object.entries(errorsOf(values)).filter(([name]) => flagged.includes(name)),
  );

  return {
    values,
    errors,
    change,
    isChanged: !shallowEqual(values, start),
    field: (name) => ({
      ref: (input) => { inputs.current[name] = input; },
      value: values[name],
      error: errors[name],
      onChangeText: (text) => change({ [name]: text }),
      onBlur: () => update(settle, [name]),
    }),
    /** Calls `onValid(values)`, or shows every error among `names` and focuses the first. */
    submit(onValid, names = Object.keys(values)) {
      update(settle, names);
      const settled = settle(values);
      const first = Object.entries(errorsOf(settled)).find(([name]) => names.includes(name));
      if (first) setRefusal({ name: first[0], message: first[1] });
      else onValid(settled);
    },
  };
}
