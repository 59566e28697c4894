import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { MODEL_ASSETS } from '../model-assets';
import { MODEL_NAMES, type ModelName } from '../tracker/models';
import type { PhoneRuntime } from './frame-handler';
import { allocateNative } from './native-buffer';

let loading: Promise<PhoneRuntime> | undefined;

/** An Android release build's assets cannot be opened in place, so this copies one to a file. */
export async function fileOf(asset: number): Promise<string> {
  const { localUri } = await Asset.fromModule(asset).downloadAsync();
  return localUri!;
}

async function loadModel(name: ModelName) {
  // With no delegate named, the patched library uses XNNPACK. A GPU one has no fallback.
  return [name, await loadTensorflowModel({ url: await fileOf(MODEL_ASSETS[name]) }, [])];
}

/** Loads the models once a launch. After a failure, the next call tries again. */
export function loadModels(): Promise<PhoneRuntime> {
  loading ??= Promise.all(MODEL_NAMES.map(loadModel)).then(
    (models) => ({ models: Object.fromEntries(models), allocate: allocateNative }),
    (error) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
