export const Video = { compress: jest.fn(async (uri: string) => `${uri}.small.mp4`) };
export const createVideoThumbnail = jest.fn(async (uri: string) => ({ path: `${uri}.jpg` }));
