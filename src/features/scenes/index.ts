export { getSceneService } from './scene-service';
export { SceneEditorScreen } from './SceneEditorScreen';
export { ScenesScreen } from './ScenesScreen';
export { SceneSyncSection } from './SceneSyncSection';
