import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { BeltBar } from '../../components/belts/BeltBar';
import { BELT_SWATCHES } from '../../constants/ladder-presets';
import { useLayout } from '../../hooks/useLayout';
import { parseColorCode } from '../../utils/ladder';
import type { BeltControl } from './belt-form';

/** The belt as the form describes it, with all of its stripes. */
export function BeltPreview({
  control,
}: {
  control: BeltControl;
}): ReactElement {
  const { isTablet, isShort } = useLayout();
  const [colorCode, bandColorCode, maxStripes] = useWatch({
    control,
    name: ['colorHex', 'accentColorHex', 'maxStripes'],
  });
  const uprightHeight = isTablet ? 56 : 44;
  return (
    <BeltBar
      belt={{
        colorHex: parseColorCode(colorCode) ?? BELT_SWATCHES.white,
        accentColorHex: parseColorCode(bandColorCode ?? ''),
        maxStripes,
      }}
      stripes={maxStripes}
      height={isShort ? 24 : uprightHeight}
    />
  );
}
