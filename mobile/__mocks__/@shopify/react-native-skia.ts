// Skia needs a device. As plain host elements, its canvas and paths can still be read by a test.
export const Canvas = 'SkiaCanvas';
export const Path = 'SkiaPath';
