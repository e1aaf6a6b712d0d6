import { useRouter } from 'expo-router';
import { ModuleGrid } from '@/components/catalog/module-grid';
import { BarButton } from '@/components/ui/button';
import { Notes } from '@/components/ui/group';
import { Column, Screen } from '@/components/ui/screen';
import { VERIFY_WARNING } from '@/lib/data/standards';

export function HomeScreen() {
  const router = useRouter();
  return (
    <Screen
      isHome
      title="Pipe Fitting Reference"
      buttons={
        <BarButton icon="settings-outline" label="Settings" onPress={() => router.push('/settings')} />
      }
    >
      <Column>
        <ModuleGrid />
        <Notes notes={[VERIFY_WARNING]} />
      </Column>
    </Screen>
  );
}
