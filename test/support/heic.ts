// sharp cannot encode HEVC, so these hold one 64 × 64 frame of `HEIC_PIXEL_COLOR`, encoded by FFmpeg with libx265.
const DECODER_CONFIGURATION = Buffer.from(
  'AQFgAAAAkAAAAAAAHvAA/P34+AAADwOgAAEAGEABDAH//wFgAAADAJAAAAMAAAMAHpWYCaEAAQAoQgEBAWAAAAMAkAAAAwAAAwAeoCCBBZZWaSTK8BbAgAAAAwCAAAAMhKIAAQAGRAHBcaES',
  'base64',
);
const FRAME = Buffer.from('AAAAGSgBrwZ4YWbVfzs////iKH6H9cr2A73NPb8=', 'base64');

export const HEIC_PIXEL_COLOR = '#B04030';

/** A number is written as 32 bits, and a string as ASCII. */
function buildBox(
  type: string,
  ...fields: (number | string | Buffer)[]
): Buffer {
  const box = Buffer.concat(
    [0, type, ...fields].map(field =>
      typeof field === 'number'
        ? Buffer.from(field.toString(16).padStart(8, '0'), 'hex')
        : Buffer.from(field),
    ),
  );
  box.writeUInt32BE(box.length);
  return box;
}

/** Wraps the frame in a HEIF container as item 1, cropped to 64 × 32 and tagged with the ICC `colorProfile`. */
export function createHeic(
  colorProfile: Buffer,
  { quarterTurnCount = 0 } = {},
) {
  const itemId = Buffer.of(0, 1);
  const fileType = buildBox('ftyp', 'heic', 0, 'mif1heic');
  const buildMetadata = (frameOffset: number) =>
    buildBox(
      'meta',
      0,
      buildBox('hdlr', 0, 0, 'pict', 0, 0, 0, '\0'),
      buildBox('pitm', 0, itemId),
      buildBox('iloc', 0, 0x44000001, itemId, 1, frameOffset, FRAME.length),
      buildBox(
        'iinf',
        0,
        itemId,
        buildBox('infe', 0x02000000, itemId, '\0\0hvc1\0'),
      ),
      buildBox(
        'iprp',
        buildBox(
          'ipco',
          buildBox('hvcC', DECODER_CONFIGURATION),
          buildBox('ispe', 0, 64, 64),
          buildBox('colr', 'prof', colorProfile),
          buildBox('clap', 64, 1, 32, 1, 0, 1, 0, 1),
          buildBox('irot', Buffer.of(quarterTurnCount)),
        ),
        buildBox('ipma', 0, 1, itemId, Buffer.of(5, 0x81, 2, 3, 0x84, 0x85)),
      ),
    );
  const frameOffset = fileType.length + buildMetadata(0).length + 8;
  return Buffer.concat([
    fileType,
    buildMetadata(frameOffset),
    buildBox('mdat', FRAME),
  ]);
}
