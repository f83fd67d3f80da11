import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { Notice } from '../../../components/feedback/Notice';
import { Typography } from '../../../components/text/Typography';
import { useAdapters } from '../../../hooks/useAdapters';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSingleAppLockStatus } from '../../../hooks/useSingleAppLockStatus';
import { StatusCard } from '../StatusCard';
import { LockSteps } from './LockSteps';

const IOS_STEPS = ['enable', 'passcode', 'display', 'start'] as const;
const ANDROID_STEPS = ['screenLock', 'enable', 'start'] as const;

function AndroidLockButton({ isOn }: { isOn: boolean }): ReactElement {
  const { t } = useTranslation();
  const { singleAppLock } = useAdapters();
  const toggle = useAsyncAction(() =>
    isOn ? singleAppLock.stop() : singleAppLock.start(),
  );
  return (
    <>
      {toggle.error ? (
        <Notice tone="danger" message={t('settings.lock.failed')} />
      ) : null}
      <PillButton
        label={t(isOn ? 'settings.lock.stop' : 'settings.lock.start')}
        variant={isOn ? 'secondary' : 'primary'}
        isLoading={toggle.isPending}
        onPress={toggle.run}
      />
    </>
  );
}

export function SingleAppLockSection(): ReactElement {
  const { t } = useTranslation();
  const { platform } = useAdapters().singleAppLock;
  const { state, isProvisioned } = useSingleAppLockStatus();
  const isOn = state === 'locked' || state === 'pinned';
  const isAndroid = platform === 'android';

  return (
    <>
      <StatusCard
        icon={isOn ? LockKeyhole : LockKeyholeOpen}
        tone={isOn ? 'accent' : 'warning'}
        title={t(`settings.lock.states.${state}`)}
        message={t(`settings.lock.descriptions.${state}`)}
      >
        {isAndroid && <AndroidLockButton isOn={isOn} />}
      </StatusCard>
      {!isAndroid && (
        <LockSteps
          title={t('settings.lock.ios.title')}
          steps={IOS_STEPS.map(step => t(`settings.lock.ios.${step}`))}
          footnote={t('settings.lock.ios.footnote')}
        />
      )}
      {isAndroid && !isProvisioned && (
        <LockSteps
          title={t('settings.lock.android.title')}
          steps={ANDROID_STEPS.map(step => t(`settings.lock.android.${step}`))}
          footnote={t('settings.lock.android.footnote')}
        />
      )}
      {isAndroid && isProvisioned && (
        <Typography color="textMuted">
          {t('settings.lock.provisioned')}
        </Typography>
      )}
    </>
  );
}
