import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useActivityReporter } from '../../hooks/useIdleTimeout';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../themes/metrics';
import { FONTS, MAX_FONT_SCALE } from '../../themes/typography';
import { IconButton } from '../buttons/IconButton';
import { FieldFrame, type FieldTexts } from './FieldFrame';

export interface TextFieldProps
  extends FieldTexts, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  icon?: LucideIcon;
  /** Shows the label as the placeholder. */
  isLabelHidden?: boolean;
  /** Masks the text and adds a button that reveals it. */
  isSecret?: boolean;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  icon: Icon,
  isLabelHidden = false,
  isSecret = false,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const reportActivity = useActivityReporter();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FieldFrame
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          !!error && styles.invalidBox,
        ]}
      >
        {Icon && <Icon size={20} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={isSecret && !isRevealed}
          autoCapitalize={isSecret ? 'none' : undefined}
          autoCorrect={false}
          disableFullscreenUI
          {...inputProps}
          onChangeText={text => {
            reportActivity();
            inputProps.onChangeText?.(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {isSecret && (
          <IconButton
            label={t(isRevealed ? 'common.hideText' : 'common.showText')}
            icon={isRevealed ? EyeOff : Eye}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg - BORDER_WIDTH,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accentText },
  invalidBox: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
  multilineInput: {
    height: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
