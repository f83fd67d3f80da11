import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { Belt } from '../../types/api';
import { Sheet } from '../dialogs/Sheet';
import { ChoiceRow } from '../inputs/ChoiceRow';
import type { FieldTexts } from '../inputs/FieldFrame';
import { SelectField } from '../inputs/SelectField';
import { RowGroup } from '../layout/Card';
import { MiniBelt } from './MiniBelt';

interface BeltPickerProps extends FieldTexts {
  belts: Belt[];
  /** The chosen belt's id, or null while there is no choice. */
  value: string | null;
  onChange(beltId: string): void;
}

/** A field that shows the chosen belt, and opens the list of `belts` in a sheet. */
export function BeltPicker({
  belts,
  value,
  onChange,
  ...fieldTexts
}: BeltPickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosenBelt = belts.find(belt => belt.id === value);

  function openList(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function chooseBelt(beltId: string): void {
    setIsOpen(false);
    onChange(beltId);
  }

  return (
    <View>
      <SelectField
        {...fieldTexts}
        valueText={chosenBelt?.name ?? t('students.chooseBelt')}
        trailing={chosenBelt && <MiniBelt belt={chosenBelt} stripes={0} />}
        onPress={openList}
      />
      {isOpen && (
        <Sheet title={fieldTexts.label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={fieldTexts.label}>
            <RowGroup>
              {belts.map(belt => (
                <ChoiceRow
                  key={belt.id}
                  role="radio"
                  title={belt.name}
                  trailing={<MiniBelt belt={belt} stripes={0} />}
                  isChecked={belt.id === value}
                  onPress={() => chooseBelt(belt.id)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </View>
  );
}
