import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { SplitPane } from '../../components/layout/SplitPane';
import { useIsSplitLayout } from '../../hooks/useSplitLayout';
import { SettingsMenu } from './SettingsMenu';
import { SettingsPane, type SettingsSection } from './SettingsPane';

type SettingsStackParamList = {
  SettingsMenu: undefined;
  SettingsSection: { section: SettingsSection };
};

const Stack = createNativeStackNavigator<SettingsStackParamList>();

function MenuScreen({
  navigation,
}: NativeStackScreenProps<
  SettingsStackParamList,
  'SettingsMenu'
>): ReactElement {
  return (
    <ScreenFrame isInTab>
      <SettingsMenu
        onSelect={section =>
          navigation.navigate('SettingsSection', { section })
        }
      />
    </ScreenFrame>
  );
}

function SectionScreen({
  navigation,
  route,
}: NativeStackScreenProps<
  SettingsStackParamList,
  'SettingsSection'
>): ReactElement {
  return (
    <ScreenFrame isInTab>
      <SettingsPane
        section={route.params.section}
        onBack={() => navigation.popTo('SettingsMenu')}
      />
    </ScreenFrame>
  );
}

function SplitScreen(): ReactElement {
  const [section, setSection] = useState<SettingsSection>('account');
  return (
    <ScreenFrame isInTab>
      <SplitPane
        list={<SettingsMenu selectedSection={section} onSelect={setSection} />}
        detail={<SettingsPane key={section} section={section} />}
      />
    </ScreenFrame>
  );
}

export function SettingsTab(): ReactElement {
  const isSplit = useIsSplitLayout();
  if (isSplit) {
    return <SplitScreen />;
  }
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SettingsMenu" component={MenuScreen} />
      <Stack.Screen name="SettingsSection" component={SectionScreen} />
    </Stack.Navigator>
  );
}
