import { AVATAR_PIXELS } from '@voicematch/protocol';

const PROBE = { side: 16, rgb: [40, 120, 200] };
/** JPEG, and the faint noise that some browsers add, stay well within this. */
const PROBE_TOLERANCE = 16;

export async function readPhoto(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

function filledCanvas(side: number, colour: string): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width: side, height: side });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = colour;
  context.fillRect(0, 0, side, side);
  return context;
}

function toJpeg({ canvas }: CanvasRenderingContext2D): Promise<Blob> {
  return new Promise((resolve, reject) =>
    canvas.toBlob(
      (blob) => (blob ? resolve(blob) : reject(new Error('No image'))),
      'image/jpeg',
      0.9,
    ),
  );
}

/** Against fingerprinting, some browsers answer every read of a canvas with stripes or a blank. */
async function canvasKeepsColours(): Promise<boolean> {
  const { side, rgb } = PROBE;
  const saved = await toJpeg(filledCanvas(side, `rgb(${rgb.join()})`));
  const copy = filledCanvas(side, 'black');
  copy.drawImage(await createImageBitmap(saved), 0, 0, side, side);
  const expected = [...rgb, 255];
  return copy
    .getImageData(0, 0, side, side)
    .data.every((value, at) => Math.abs(value - (expected[at % 4] ?? 0)) <= PROBE_TOLERANCE);
}

export async function shrinkPhoto(uri: string): Promise<string | null> {
  const photo = Object.assign(new Image(), { src: uri });
  await photo.decode();
  if (!(await canvasKeepsColours().catch(() => false))) return null;

  const { naturalWidth: width, naturalHeight: height } = photo;
  const side = Math.min(width, height, AVATAR_PIXELS);
  const scale = side / Math.min(width, height);
  // On white, as the server would put it, since JPEG turns transparent parts black.
  const square = filledCanvas(side, 'white');
  square.imageSmoothingQuality = 'high';
  square.translate(side / 2, side / 2);
  square.scale(scale, scale);
  square.drawImage(photo, -width / 2, -height / 2);
  return URL.createObjectURL(await toJpeg(square));
}
