import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitPane } from '../../components/layout/SplitPane';
import { useIsSplitLayout } from '../../hooks/useSplitLayout';
import type { Session } from '../../types/api';
import { DayPane } from './day/DayPane';
import { useAttendanceDay } from './day/useAttendanceDay';
import { SessionPane } from './session/SessionPane';

type AttendanceStackParamList = {
  SessionList: undefined;
  SessionCheckIns: { session: Session };
};

const Stack = createNativeStackNavigator<AttendanceStackParamList>();

function SessionListScreen({
  navigation,
}: NativeStackScreenProps<
  AttendanceStackParamList,
  'SessionList'
>): ReactElement {
  const day = useAttendanceDay();
  return (
    <ScreenFrame isInTab>
      <DayPane
        day={day}
        onSelectSession={session =>
          navigation.navigate('SessionCheckIns', { session })
        }
      />
    </ScreenFrame>
  );
}

function SessionCheckInsScreen({
  navigation,
  route,
}: NativeStackScreenProps<
  AttendanceStackParamList,
  'SessionCheckIns'
>): ReactElement {
  return (
    <ScreenFrame isInTab>
      <SessionPane session={route.params.session} onBack={navigation.goBack} />
    </ScreenFrame>
  );
}

function AttendanceSplitScreen(): ReactElement {
  const { t } = useTranslation();
  const day = useAttendanceDay();
  const [selectedId, setSelectedId] = useState<string>();
  const session =
    day.sessions?.find(({ id }) => id === selectedId) ??
    day.currentSession ??
    day.sessions?.[0];
  // The default is kept once shown, so that the next class never replaces it under an open form.
  if (session && session.id !== selectedId) {
    setSelectedId(session.id);
  }
  return (
    <ScreenFrame isInTab>
      <SplitPane
        list={
          <DayPane
            day={day}
            selectedSessionId={session?.id}
            onSelectSession={({ id }) => setSelectedId(id)}
          />
        }
        detail={
          session ? (
            <SessionPane key={session.id} session={session} />
          ) : (
            <EmptyState
              icon={ClipboardCheck}
              tone="neutral"
              title={t('attendance.noSelection')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

export function AttendanceTab(): ReactElement {
  const isSplit = useIsSplitLayout();
  if (isSplit) {
    return <AttendanceSplitScreen />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SessionList" component={SessionListScreen} />
      <Stack.Screen name="SessionCheckIns" component={SessionCheckInsScreen} />
    </Stack.Navigator>
  );
}
