import { type ReactElement, type ReactNode, useContext, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createStylesHook, useTheme } from '@/components/theme';
import { GAP, INSET, LINE_WIDTH, RADIUS } from '@/constants/layout';
import { FONT_FAMILIES, TYPE_SCALE } from '@/constants/typography';
import { countCodePoints, formatNumber, joinMetadata } from '@/domain/text';

import type { ControlProps } from './Field';
import { ErrorNotice } from './Notice';
import { ScrollIntoViewContext } from './ScrollArea';
import { Caption, Text } from './Text';

/** The counter appears once the text is longer than this fraction of `lengthLimit`. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps
  extends ControlProps<string>, Pick<TextInputProps, 'autoFocus' | 'inputMode' | 'placeholder'> {
  /** `sentence` wraps but takes no line breaks. `page` fills the screen and hides its label. */
  size?: 'line' | 'sentence' | 'paragraph' | 'page';
  /** In code points. Shown and never enforced: a native `maxLength` truncates pasted text. */
  lengthLimit?: number;
  /** `value` is then only the initial text, and typing needs no render of the parent. */
  isUncontrolled?: boolean;
  /** Shown before the counter. */
  status?: string;
  /** Rendered beside the input. */
  accessory?: ReactNode;
  /** Called on the return key, which then keeps the keyboard open. */
  onSubmit?(): void;
}

export function TextField({
  label,
  value,
  error,
  size = 'line',
  lengthLimit = Infinity,
  isUncontrolled = false,
  status,
  accessory,
  onChange,
  onSubmit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { palette, scheme } = useTheme();
  const styles = useStyles();
  const fieldRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const [typedText, setTypedText] = useState(value);
  const length = countCodePoints(isUncontrolled ? typedText : value);
  const isPage = size === 'page';
  const acceptsLineBreaks = isPage || size === 'paragraph';
  const returnKeyBehavior = onSubmit ? 'submit' : 'blurAndSubmit';

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(text);
  }

  return (
    <View ref={fieldRef} collapsable={false} style={[styles.field, isPage && styles.growing]}>
      {!isPage && <Text>{label}</Text>}
      <View style={[styles.inputRow, isPage && styles.pageRow]}>
        <TextInput
          aria-label={label}
          {...(isUncontrolled ? { defaultValue: value } : { value })}
          multiline={size !== 'line'}
          submitBehavior={acceptsLineBreaks ? 'newline' : returnKeyBehavior}
          // React Native Web ignores `submitBehavior`, which overrides this prop on a phone.
          blurOnSubmit={false}
          enterKeyHint={acceptsLineBreaks ? undefined : 'done'}
          keyboardAppearance={scheme}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.text}
          style={[styles.input, styles[size], !!error && styles.invalid]}
          onChangeText={handleChangeText}
          onFocus={() => scrollIntoView(fieldRef)}
          onSubmitEditing={onSubmit}
          {...inputProps}
        />
        {accessory}
      </View>
      <ErrorNotice message={error} />
      {(isPage || length > lengthLimit * COUNTER_THRESHOLD) && (
        <Caption color={length > lengthLimit ? 'error' : 'secondaryText'} style={styles.counter}>
          {joinMetadata(status, `${formatNumber(length)} of ${formatNumber(lengthLimit)}`)}
        </Caption>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: GAP, paddingTop: GAP / 2 },
  growing: { flexGrow: 1, paddingTop: 0 },
  inputRow: { flexDirection: 'row', gap: GAP },
  pageRow: { flexGrow: 1, minHeight: 150 },
  input: {
    flex: 1,
    minWidth: 0,
    padding: INSET,
    borderWidth: LINE_WIDTH,
    borderColor: palette.line,
    borderRadius: RADIUS,
    backgroundColor: palette.input,
    color: palette.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.body.fontSize,
    textAlignVertical: 'top',
  },
  line: { minHeight: 48, textAlignVertical: 'center' },
  sentence: { minHeight: 48, maxHeight: 180 },
  // A bounded height makes the input scroll internally, which keeps the cursor visible.
  paragraph: { minHeight: 96, maxHeight: 180, lineHeight: TYPE_SCALE.body.lineHeight },
  page: { position: 'absolute', inset: 0, lineHeight: TYPE_SCALE.body.lineHeight },
  invalid: { borderColor: palette.error },
  counter: { textAlign: 'right' },
}));
