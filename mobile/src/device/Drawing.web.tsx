import type { CanvasKit } from 'canvaskit-wasm';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { DrawingProps, Mark } from './drawingShape';
import { linkBasePath } from './serverAddress';

let engine: Promise<CanvasKit> | undefined;

// The module is fetched here because CanvasKit's own loader leaves a failed fetch as an unhandled rejection.
async function startEngine(): Promise<CanvasKit> {
  const [{ default: start }, reply] = await Promise.all([
    import('canvaskit-wasm'),
    fetch(`/${linkBasePath}/canvaskit.wasm`),
  ]);
  if (!reply.ok) throw new Error(`Skia could not be fetched: ${reply.status}.`);
  const address = URL.createObjectURL(await reply.blob());
  return start({ locateFile: () => address }).finally(() => URL.revokeObjectURL(address));
}

/** Skia for the browser is 3 MB, so it is fetched when the first drawing comes into view. */
function loadEngine(): Promise<CanvasKit> {
  engine ??= startEngine().catch((error: unknown) => {
    engine = undefined;
    throw error;
  });
  return engine;
}

// A CPU surface, because a page may hold only some 16 WebGL contexts and the map needs one of them.
function paintMarks(skia: CanvasKit, canvas: HTMLCanvasElement, scale: number, marks: readonly Mark[]): void {
  const surface = skia.MakeSWCanvasSurface(canvas);
  if (!surface) throw new Error('Skia could not make a surface.');
  const paint = new skia.Paint();
  paint.setAntiAlias(true);
  paint.setStrokeCap(skia.StrokeCap.Round);
  paint.setStrokeJoin(skia.StrokeJoin.Round);
  surface.getCanvas().scale(scale, scale);
  for (const { path, color, strokeWidth } of marks) {
    const shape = skia.Path.MakeFromSVGString(path);
    if (!shape) continue;
    paint.setColor(skia.parseColorString(color));
    paint.setStyle(strokeWidth ? skia.PaintStyle.Stroke : skia.PaintStyle.Fill);
    paint.setStrokeWidth(strokeWidth ?? 0);
    surface.getCanvas().drawPath(shape, paint);
    shape.delete();
  }
  surface.flush();
  paint.delete();
  surface.dispose();
}

export function Drawing({ width, height, marks, whenUnavailable }: DrawingProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [failed, setFailed] = useState(false);
  const scale = Math.min(window.devicePixelRatio, 2);

  useEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return;
    let stale = false;
    const draw = (): void => {
      loadEngine()
        .then((skia) => {
          if (stale || canvas.dataset.painted) return;
          paintMarks(skia, canvas, scale, marks);
          canvas.dataset.painted = 'true';
          setFailed(false);
        })
        .catch(() => setFailed(true));
    };
    const watcher = new IntersectionObserver((sightings) => {
      if (sightings.some(({ isIntersecting }) => isIntersecting)) draw();
    });
    watcher.observe(canvas);
    window.addEventListener('online', draw);
    return () => {
      stale = true;
      delete canvas.dataset.painted;
      watcher.disconnect();
      window.removeEventListener('online', draw);
    };
  }, [marks, scale]);

  return (
    <>
      <canvas
        ref={canvasRef}
        width={Math.round(width * scale)}
        height={Math.round(height * scale)}
        style={{ width, height, position: 'relative' }}
      />
      {failed && whenUnavailable}
    </>
  );
}
