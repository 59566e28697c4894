import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { MODEL_ASSETS } from '../model-assets';
import { MODEL_NAMES, type ModelName } from '../tracker/models';
import type { PhoneModels } from './frame-handler';

let loading: Promise<PhoneModels | null> | undefined;

async function loadModel(name: ModelName) {
  // fast-tflite cannot open an Android release build's assets; this copies them to a file first.
  const { localUri } = await Asset.fromModule(MODEL_ASSETS[name]).downloadAsync();
  // No delegate: a GPU one that fails has no fallback, and the CPU runs every operator.
  return [name, await loadTensorflowModel({ url: localUri! }, [])];
}

/** Loads the models once a launch. Null on failure, after which the next call tries again. */
export function loadModels(): Promise<PhoneModels | null> {
  loading ??= Promise.all(MODEL_NAMES.map(loadModel)).then(Object.fromEntries, () => {
    loading = undefined;
    return null;
  });
  return loading;
}
