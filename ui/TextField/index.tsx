import { type ReactNode, type Ref, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Notice } from '../Notice';
import { GUARDED_FIELD } from '../TapGuard/field';
import { Text, TYPE } from '../Text';
import { CENTERED, MAX_TEXT_SCALE, RADIUS } from '../theme/shapes';
import { SLANTED } from '../theme/slanted';
import { themedStyles, useColors, useScheme } from '../theme/ThemeProvider';
import { scaled } from '../theme/type-size';
import { fieldKeyProps, type FieldKeys } from './field-keys';
import { GROWING, useGrowing } from './growing';
import { usePasteCheck } from './paste-check';

// No field's limit is a `maxLength`, which cuts emoji in half and breaks input-method composition.
type InputProps = Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'enterKeyHint' | 'secureTextEntry' | 'multiline'
>;

export type TextFieldProps = InputProps &
  FieldKeys & {
    label: string;
    value: string;
    onChangeText(text: string): void;
    showLabel?: boolean;
    large?: boolean;
    /** For ids and queries, which the keyboard must not correct. */
    verbatim?: boolean;
    before?: ReactNode;
    after?: ReactNode;
    problem?: string | null;
    /** Marks the field when its problem is spelled out elsewhere. */
    invalid?: boolean;
    /** A field that passes this, even as null, has its own limit and refuses a huge paste itself. */
    counter?: string | null;
    /** The most code units that the field takes. */
    pasteLimit?: number;
    /** A dashed outline in place of the fill, for a field that is a list's first row. */
    outlined?: boolean;
    ref?: Ref<TextInput>;
  };

const PASTE_LIMIT = 20_000;
const TOO_MUCH = 'That is too much text to paste.';

export function TextField(props: TextFieldProps): ReactNode {
  const { label, showLabel, large, verbatim, before, after, counter, ...rest } = props;
  const {
    onReturn,
    onArrowDown,
    invalid: marked,
    pasteLimit = PASTE_LIMIT,
    problem: ownProblem,
    value,
    outlined,
    ...input
  } = rest;
  const [refused, setRefused] = useState(false);
  const change = (text: string): void => {
    const tooMuch = counter === undefined && text.length > Math.max(pasteLimit, value.length);
    setRefused(tooMuch);
    if (!tooMuch) input.onChangeText(text);
  };
  const box = useRef<View>(null);
  const pasteProps = usePasteCheck(box, { value, pasteLimit, change });

  useGrowing(box, value, input.placeholder);
  const problem = refused ? TOO_MUCH : ownProblem;
  const invalid = marked || Boolean(problem);
  const styles = useStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      {showLabel && (
        <Text kind="label" tone="accent" aria-hidden>
          {label}
        </Text>
      )}
      <View
        ref={box}
        style={[
          styles.box,
          outlined && styles.outlined,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      >
        {before && <View style={[styles.before, large && styles.beforeLarge]}>{before}</View>}
        <TextInput
          {...input}
          value={value}
          {...pasteProps}
          {...GUARDED_FIELD}
          onChangeText={change}
          {...fieldKeyProps({ onReturn, onArrowDown })}
          {...(verbatim && { autoCapitalize: 'none', autoCorrect: false })}
          aria-label={label}
          aria-invalid={invalid}
          autoComplete="off"
          disableFullscreenUI
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={colors.quiet}
          selectionColor={colors.borderStrong}
          cursorColor={colors.text}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            large ? TYPE.lead : TYPE.body,
            styles.input,
            large && styles.inputLarge,
            Boolean(before) && styles.overIcon,
            !value && styles.prompt,
            pasteProps.style,
          ]}
        />
        {after}
      </View>
      {Boolean(problem ?? counter) && (
        <View style={styles.under}>
          <View style={styles.problem}>{problem && <Notice tone="danger" text={problem} />}</View>
          {counter && (
            <Text kind="caption" tone={invalid ? 'danger' : 'quiet'}>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    backgroundColor: colors.fill,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: colors.fill,
  },
  outlined: {
    borderStyle: 'dashed',
    borderWidth: 1,
    padding: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.page,
  },
  focused: { borderStyle: 'solid', borderWidth: 2, padding: 0, borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  before: {
    ...CENTERED,
    height: scaled(24),
    marginTop: 11,
    minWidth: 34,
    paddingLeft: 12,
    marginRight: -4,
    pointerEvents: 'none',
  },
  beforeLarge: { height: scaled(28), marginTop: 15, paddingLeft: 14 },
  input: {
    ...GROWING,
    flex: 1,
    minWidth: 0,
    maxHeight: 320,
    paddingHorizontal: 14,
    // iOS ignores paddingVertical at the top of a multiline field.
    paddingTop: 11,
    paddingBottom: 11,
    color: colors.text,
  },
  // So that a tap on the icon is a tap on the field.
  overIcon: { marginLeft: -30, paddingLeft: 44 },
  prompt: SLANTED,
  inputLarge: { paddingTop: 15, paddingBottom: 15 },
  under: { flexDirection: 'row', gap: 12, paddingHorizontal: 4 },
  problem: { flex: 1 },
}));
