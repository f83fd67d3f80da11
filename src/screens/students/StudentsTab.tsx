import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import Award from 'lucide-react-native/icons/award';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitPane } from '../../components/layout/SplitPane';
import { useIsSplitLayout } from '../../hooks/useSplitLayout';
import { useStoreSelector } from '../../redux/hooks';
import { selectActiveRoster } from '../../redux/selectors';
import { StudentListPane } from './list/StudentListPane';
import { ProgressPane } from './progress/ProgressPane';

type StudentsStackParamList = {
  StudentList: undefined;
  StudentProgress: { studentId: string };
};

const Stack = createNativeStackNavigator<StudentsStackParamList>();

function StudentListScreen({
  navigation,
}: NativeStackScreenProps<
  StudentsStackParamList,
  'StudentList'
>): ReactElement {
  return (
    <ScreenFrame isInTab>
      <StudentListPane
        onSelect={studentId =>
          navigation.navigate('StudentProgress', { studentId })
        }
      />
    </ScreenFrame>
  );
}

function StudentProgressScreen({
  navigation,
  route,
}: NativeStackScreenProps<
  StudentsStackParamList,
  'StudentProgress'
>): ReactElement {
  const returnToList = (): void => navigation.popTo('StudentList');
  return (
    <ScreenFrame isInTab>
      <ProgressPane
        key={route.params.studentId}
        studentId={route.params.studentId}
        onBack={returnToList}
        onDeleted={returnToList}
      />
    </ScreenFrame>
  );
}

function StudentsSplitScreen(): ReactElement {
  const { t } = useTranslation();
  const firstStudentId = useStoreSelector(
    state => selectActiveRoster(state)[0]?.student.id,
  );
  // Only staff change the selection, so a sync or an award never swaps the student under an open form.
  const [selectedId, setSelectedId] = useState(firstStudentId);
  return (
    <ScreenFrame isInTab>
      <SplitPane
        list={
          <StudentListPane
            selectedId={selectedId}
            onSelect={setSelectedId}
            onAdded={setSelectedId}
          />
        }
        detail={
          selectedId ? (
            <ProgressPane
              key={selectedId}
              studentId={selectedId}
              onDeleted={() => setSelectedId(undefined)}
            />
          ) : (
            <EmptyState
              icon={Award}
              tone="neutral"
              title={t('students.progress.placeholderTitle')}
              message={t('students.progress.placeholderMessage')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}

export function StudentsTab(): ReactElement {
  const isSplit = useIsSplitLayout();
  if (isSplit) {
    return <StudentsSplitScreen />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="StudentList" component={StudentListScreen} />
      <Stack.Screen name="StudentProgress" component={StudentProgressScreen} />
    </Stack.Navigator>
  );
}
