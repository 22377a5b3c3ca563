export { SCENE_LAYOUTS, type SceneLayoutName } from './demo-layouts.js';
export {
  createHandheldOffset,
  listScenePlants,
  renderScene,
  renderSunlitMask,
  type SceneOptions,
  type ScenePlant,
} from './render-scene.js';
export type { SceneLayout } from './scene-layout.js';
