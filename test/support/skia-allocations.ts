import type { CanvasKit as CanvasKitApi } from 'canvaskit-wasm';

interface Allocation {
  isDeleted(): boolean;
  width(): number;
  height(): number;
}

/** Records every image and surface that CanvasKit creates until `stop` is called. */
export function trackSkiaAllocations() {
  const canvasKit: CanvasKitApi = Reflect.get(globalThis, 'CanvasKit');
  const surfacePrototype = Reflect.get(canvasKit, 'Surface').prototype;
  const allocations: Allocation[] = [];
  const listUndisposed = () => allocations.filter((allocation) => !allocation.isDeleted());
  const images = new Set<Allocation>();
  let peakImagePixelCount = 0;

  const factories = [
    [canvasKit, 'MakeSurface'],
    [canvasKit, 'MakeImage'],
    [canvasKit, 'MakeImageFromEncoded'],
    [surfacePrototype, 'makeImageSnapshot'],
  ];
  const spies = factories.map(([owner, methodName]) => {
    const createObject = owner[methodName];
    return jest.spyOn(owner, methodName).mockImplementation(function (this: unknown, ...factoryArguments) {
      const allocation = createObject.apply(this, factoryArguments);
      if (!allocation) return allocation;
      allocations.push(allocation);
      if (methodName !== 'MakeSurface') images.add(allocation);
      const liveImages = listUndisposed().filter((candidate) => images.has(candidate));
      const pixelCount = liveImages.reduce((total, image) => total + image.width() * image.height(), 0);
      peakImagePixelCount = Math.max(peakImagePixelCount, pixelCount);
      return allocation;
    });
  });

  return {
    countUndisposed: () => listUndisposed().length,
    getPeakImagePixelCount: () => peakImagePixelCount,
    stop: () => spies.forEach((spy) => spy.mockRestore()),
  };
}
