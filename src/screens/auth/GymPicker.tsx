import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Notice } from '../../components/feedback/Notice';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFailureMessage } from '../../hooks/useFailureMessage';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../themes/metrics';
import type { GymMembership } from '../../types/api';

interface GymPickerProps {
  gyms: GymMembership[];
  onPick(gymId: string): Promise<void>;
  onBack(): void;
}

export function GymPicker({
  gyms,
  onPick,
  onBack,
}: GymPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [pickedGymId, setPickedGymId] = useState<string>();
  const pick = useAsyncAction((gymId: string) => {
    setPickedGymId(gymId);
    return onPick(gymId);
  });
  const errorMessage = useFailureMessage(pick.error);

  return (
    <View style={styles.picker}>
      <RowGroup>
        {gyms.map(gym => {
          const isOpening = pick.isPending && gym.id === pickedGymId;
          return (
            <ListRow
              key={gym.id}
              title={gym.name}
              subtitle={t(`access.roles.${gym.role}`)}
              hasChevron={!isOpening}
              trailing={
                isOpening && (
                  <ActivityIndicator aria-hidden color={colors.accentText} />
                )
              }
              onPress={() => pick.run(gym.id)}
            />
          );
        })}
      </RowGroup>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <PillButton
        label={t('access.gymPicker.otherAccount')}
        variant="link"
        disabled={pick.isPending}
        onPress={onBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: SPACING.md } });
