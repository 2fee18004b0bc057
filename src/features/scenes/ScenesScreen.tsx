import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useNavigator } from '../../navigation/navigator';
import { compareNames } from '../../text/compare-names';
import { t } from '../../text/translate';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScrollingContent } from '../../ui/ScrollingContent';
import { SaveCurrentButton } from './SaveCurrentButton';
import { useSceneService } from './scene-service';
import { SceneCard } from './SceneCard';

/** `children` are further sections below the scenes. */
export function ScenesScreen({ children }: { children?: ReactNode }) {
  const navigator = useNavigator();
  const localScenes = useStore(useSceneService().repository.store);
  const scenes = [...localScenes.values()]
    .flatMap(({ record: { id, scene } }) => (scene ? { id, scene } : []))
    .sort((first, second) => compareNames(first.scene.name, second.scene.name));
  const openEditor = () => navigator.openModal({ name: 'sceneEditor', params: {} });

  return (
    <Screen
      title={t('common.tabs.scenes')}
      actions={
        <IconButton
          icon={Plus}
          label={t('scenes.add')}
          background="surfaceRaised"
          onPress={openEditor}
        />
      }
    >
      <ScrollingContent>
        {scenes.map(({ id, scene }) => (
          <SceneCard key={id} sceneId={id} scene={scene} />
        ))}
        {scenes.length === 0 && (
          <EmptyState
            icon={Sparkles}
            title={t('scenes.empty.title')}
            message={t('scenes.empty.message')}
            action={{ label: t('scenes.empty.action'), onPress: openEditor }}
          />
        )}
        <SaveCurrentButton />
        {children}
      </ScrollingContent>
    </Screen>
  );
}
