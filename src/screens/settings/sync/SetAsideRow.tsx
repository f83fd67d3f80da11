import type { TFunction } from 'i18next';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';
import { PillButton } from '../../../components/buttons/PillButton';
import { Dialog } from '../../../components/dialogs/Dialog';
import { Typography } from '../../../components/text/Typography';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useToast } from '../../../hooks/useToast';
import { dismissOperation, retryOperation } from '../../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../../redux/hooks';
import {
  selectSetAsideOperations,
  selectSlots,
  selectStudentsById,
} from '../../../redux/selectors';
import type { StoreState } from '../../../redux/types';
import type { Operation } from '../../../services/sync/operation';
import { SPACING } from '../../../themes/metrics';
import { parseSessionId } from '../../../utils/class-windows';

function describeRefusal(t: TFunction, code: string | null): string {
  switch (code) {
    case 'not_found':
      return t('settings.setAside.reasons.notFound');
    case 'undo_expired':
      return t('settings.setAside.reasons.undoExpired');
    default:
      return t('settings.setAside.reasons.other', { code });
  }
}

interface SetAsideRowProps {
  operation: Operation;
  timeText: string;
}

export function SetAsideRow({
  operation: { opId, type, payload, lastError },
  timeText,
}: SetAsideRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const store = useStore<StoreState>();
  const showToast = useToast();
  const [isDismissing, setIsDismissing] = useState(false);
  const { slotId } = parseSessionId(payload.sessionId);
  const classTitle = useStoreSelector(
    state => selectSlots(state).find(slot => slot.id === slotId)?.title,
  );
  const name =
    useStoreSelector(
      state => selectStudentsById(state)[payload.studentId]?.displayName,
    ) ?? t('common.deletedStudent');

  const retry = useAsyncAction(async () => {
    await dispatch(retryOperation(opId));
    const isRefusedAgain = selectSetAsideOperations(store.getState()).some(
      operation => operation.opId === opId,
    );
    if (isRefusedAgain) {
      showToast(t('settings.setAside.refusedAgain'), 'error');
    }
  });

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Typography variant="bodyStrong">
          {t(`settings.setAside.${type}.label`, { name })}
        </Typography>
        <Typography variant="caption" color="textMuted">
          {classTitle ? `${classTitle} · ${timeText}` : timeText}
        </Typography>
        <Typography variant="caption" color="danger">
          {describeRefusal(t, lastError)}
        </Typography>
      </View>
      <View style={styles.buttons}>
        <PillButton
          label={t('common.retry')}
          variant="secondary"
          isCompact
          onPress={retry.run}
        />
        <PillButton
          label={t('settings.setAside.dismiss')}
          variant="dangerLink"
          isCompact
          onPress={() => setIsDismissing(true)}
        />
      </View>
      {isDismissing && (
        <Dialog
          icon={Trash}
          tone="danger"
          title={t(`settings.setAside.${type}.dismissTitle`, { name })}
          message={t(`settings.setAside.${type}.dismissMessage`)}
          confirmLabel={t('settings.setAside.dismiss')}
          onConfirm={() => dispatch(dismissOperation(opId))}
          onClose={() => setIsDismissing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
