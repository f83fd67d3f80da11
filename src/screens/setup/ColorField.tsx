import Pipette from 'lucide-react-native/icons/pipette';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { TextField } from '../../components/inputs/TextField';
import { BELT_SWATCHES, SWATCH_NAMES } from '../../constants/ladder-presets';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';

const SWATCH_SIZE = 48;

interface ColorFieldProps {
  label: string;
  codeLabel: string;
  /** A swatch's colour, or the colour code as typed. */
  value: string;
  error?: string;
  inputRef: Ref<TextInput>;
  onChange(value: string): void;
}

export function ColorField({
  label,
  codeLabel,
  value,
  error,
  inputRef,
  onChange,
}: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isCustom, setIsCustom] = useState(
    !Object.values(BELT_SWATCHES).includes(value),
  );

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.swatches}>
        {SWATCH_NAMES.map(name => (
          <Swatch
            key={name}
            label={t(`setup.colors.${name}`)}
            color={BELT_SWATCHES[name]}
            isSelected={!isCustom && value === BELT_SWATCHES[name]}
            onPress={() => {
              setIsCustom(false);
              onChange(BELT_SWATCHES[name]);
            }}
          />
        ))}
        <Swatch
          label={t('setup.colors.custom')}
          color={colors.surfaceRaised}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        >
          <Pipette size={18} color={colors.text} />
        </Swatch>
      </View>
      {isCustom && (
        <TextField
          ref={inputRef}
          label={codeLabel}
          hint={t('setup.belt.colorCodeHint')}
          error={error}
          icon={Pipette}
          value={value}
          autoCapitalize="characters"
          autoComplete="off"
          selectTextOnFocus
          onChangeText={onChange}
        />
      )}
    </FieldFrame>
  );
}

interface SwatchProps {
  label: string;
  color: string;
  isSelected: boolean;
  children?: ReactNode;
  onPress(): void;
}

function Swatch({
  label,
  color,
  isSelected,
  children,
  onPress,
}: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  ring: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.beltOutline,
  },
}));
