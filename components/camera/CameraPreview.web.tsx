import { useEffect, useRef } from 'react';
import { useShownStream } from '@/lib/pose/browser/stream';

export function CameraPreview() {
  const { stream, isMirrored } = useShownStream();
  const video = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    video.current!.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'contain',
        transform: isMirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
