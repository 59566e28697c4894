/// <reference types="expo/types" />

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.rgba' {
  const assetId: number;
  export default assetId;
}
