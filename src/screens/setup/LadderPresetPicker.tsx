import isEqual from 'lodash/isEqual';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/dialogs/Dialog';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import {
  LADDER_PRESET_NAMES,
  type LadderPresetName,
} from '../../constants/ladder-presets';
import type { BeltDraft } from '../../utils/ladder';
import { createTranslatedLadder } from './setup-form';

interface LadderPresetPickerProps {
  ladder: BeltDraft[];
  onChange(ladder: BeltDraft[]): void;
}

/** Replaces the ladder, and asks first unless it is an unedited preset. */
export function LadderPresetPicker({
  ladder,
  onChange,
}: LadderPresetPickerProps): ReactElement {
  const { t } = useTranslation();
  const [requestedPreset, setRequestedPreset] =
    useState<LadderPresetName | null>(null);
  const currentPreset = LADDER_PRESET_NAMES.find(presetName =>
    isEqual(createTranslatedLadder(t, presetName), ladder),
  );

  function applyPreset(presetName: LadderPresetName): void {
    onChange(createTranslatedLadder(t, presetName));
    setRequestedPreset(null);
  }

  return (
    <FieldFrame label={t('setup.presets.label')}>
      <ChipGroup
        label={t('setup.presets.label')}
        options={LADDER_PRESET_NAMES.map(presetName => ({
          value: presetName,
          label: t(`setup.presets.${presetName}`),
        }))}
        value={currentPreset ?? null}
        onChange={currentPreset ? applyPreset : setRequestedPreset}
      />
      {requestedPreset && (
        <Dialog
          icon={Layers}
          tone="warning"
          title={t('setup.presets.replaceTitle')}
          message={t('setup.presets.replaceMessage', {
            name: t(`setup.presets.${requestedPreset}`),
          })}
          confirmLabel={t('setup.presets.replace')}
          onConfirm={() => applyPreset(requestedPreset)}
          onClose={() => setRequestedPreset(null)}
        />
      )}
    </FieldFrame>
  );
}
