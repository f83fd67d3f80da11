import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { BELT_SWATCHES } from '../../constants/ladder-presets';
import type { BeltControl } from './belt-form';
import { ColorField } from './ColorField';

export function BeltColorFields({
  control,
}: {
  control: BeltControl;
}): ReactElement {
  const { t } = useTranslation();
  const color = useController({ control, name: 'colorHex' });
  const band = useController({ control, name: 'accentColorHex' });
  const contrastingColor =
    color.field.value === BELT_SWATCHES.white
      ? BELT_SWATCHES.black
      : BELT_SWATCHES.white;

  return (
    <>
      <ColorField
        label={t('setup.belt.color')}
        codeLabel={t('setup.belt.colorCode')}
        value={color.field.value}
        error={color.fieldState.error?.message}
        inputRef={color.field.ref}
        onChange={color.field.onChange}
      />
      <RowGroup>
        <SwitchRow
          title={t('setup.belt.band')}
          subtitle={t('setup.belt.bandHint')}
          value={band.field.value !== null}
          onChange={hasBand =>
            band.field.onChange(hasBand ? contrastingColor : null)
          }
        />
      </RowGroup>
      {band.field.value !== null && (
        <ColorField
          label={t('setup.belt.bandColor')}
          codeLabel={t('setup.belt.bandColorCode')}
          value={band.field.value}
          error={band.fieldState.error?.message}
          inputRef={band.field.ref}
          onChange={band.field.onChange}
        />
      )}
    </>
  );
}
