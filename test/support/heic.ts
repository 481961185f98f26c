// sharp cannot encode HEVC, so these hold one 64 × 64 frame of `HEIC_PIXEL_COLOR`, encoded by FFmpeg with libx265.
const DECODER_CONFIGURATION = Buffer.from(
  'AQFgAAAAkAAAAAAAHvAA/P34+AAADwOgAAEAGEABDAH//wFgAAADAJAAAAMAAAMAHpWYCaEAAQAoQgEBAWAAAAMAkAAAAwAAAwAeoCCBBZZWaSTK8BbAgAAAAwCAAAAMhKIAAQAGRAHBcaES',
  'base64',
);
const FRAME = Buffer.from('AAAAGSgBrwZ4YWbVfzs////iKH6H9cr2A73NPb8=', 'base64');

interface HevcPicture {
  decoderConfiguration: Buffer;
  frame: Buffer;
  width: number;
  height: number;
  croppedHeight: number;
}

const SMALL_PICTURE: HevcPicture = {
  decoderConfiguration: DECODER_CONFIGURATION,
  frame: FRAME,
  width: 64,
  height: 64,
  croppedHeight: 32,
};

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

/** Wraps `picture` in a HEIF container as item 1, tagged with the ICC `colorProfile`. */
export function createHeic(
  colorProfile: Buffer,
  { quarterTurnCount = 0, picture = SMALL_PICTURE } = {},
) {
  const { decoderConfiguration, frame, width, height, croppedHeight } = picture;
  const itemId = Buffer.of(0, 1);
  const fileType = buildBox('ftyp', 'heic', 0, 'mif1heic');
  const buildMetadata = (frameOffset: number) =>
    buildBox(
      'meta',
      0,
      buildBox('hdlr', 0, 0, 'pict', 0, 0, 0, '\0'),
      buildBox('pitm', 0, itemId),
      buildBox('iloc', 0, 0x44000001, itemId, 1, frameOffset, frame.length),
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
          buildBox('hvcC', decoderConfiguration),
          buildBox('ispe', 0, width, height),
          buildBox('colr', 'prof', colorProfile),
          buildBox('clap', width, 1, croppedHeight, 1, 0, 1, 0, 1),
          buildBox('irot', Buffer.of(quarterTurnCount)),
        ),
        buildBox('ipma', 0, 1, itemId, Buffer.of(5, 0x81, 2, 3, 0x84, 0x85)),
      ),
    );
  const frameOffset = fileType.length + buildMetadata(0).length + 8;
  return Buffer.concat([
    fileType,
    buildMetadata(frameOffset),
    buildBox('mdat', frame),
  ]);
}
