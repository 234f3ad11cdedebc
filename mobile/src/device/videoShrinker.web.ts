export const DURATION_UNITS_PER_SEC: number = 1;

/** A browser sends the video as it is, with its first frame as the poster. */
export async function shrinkVideo(uri: string): Promise<{ uri: string; posterUri: string }> {
  const video = Object.assign(document.createElement('video'), { src: uri, muted: true, preload: 'auto' });
  await new Promise((resolve, reject) => {
    video.onloadeddata = () => (video.currentTime = 0.01);
    video.onseeked = resolve;
    video.onerror = () =>
      reject(new Error('This browser cannot read that video. Choose an MP4 or WebM file.'));
  });
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return { uri, posterUri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })) };
}
