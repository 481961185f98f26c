import { execa } from 'execa';

/** An MP4 of one color, which is small whatever its size and duration. */
export async function createClip({ seconds = 1, size = '64x96' } = {}) {
  const { stdout } = await execa({
    encoding: 'buffer',
  })`ffmpeg -f lavfi -i color=teal:size=${size}:rate=2:duration=${seconds}
    -c:v libx264 -preset ultrafast -movflags frag_keyframe+empty_moov -f mp4 -`;
  return Buffer.from(stdout);
}
