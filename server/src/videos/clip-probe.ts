import { MAX_CLIP_SECONDS } from '@woolgather/domain/limits';
import { lowerPriority } from '../core/work/child-processes.ts';
import {
  INPUT_OPTIONS,
  MAX_INPUT_PIXELS,
  rethrowProcessError,
  runProgram,
  UnreadableClipError,
} from './ffmpeg-program.ts';

export interface ClipProperties {
  width: number;
  height: number;
  durationSeconds: number;
  codecName?: string;
  colorMatrix?: string;
  colorTransfer?: string;
  /** The first audio track that FFmpeg can decode, which an iPhone's spatial one is not. */
  audioIndex?: number;
}

interface ProbeOutput {
  streams: {
    index: number;
    width: number;
    height: number;
    codec_type?: string;
    disposition: { attached_pic: number };
    codec_name?: string;
    color_space?: string;
    color_transfer?: string;
    /** Reported only for audio that has a decoder. */
    sample_fmt?: string;
  }[];
  packets: { pts_time?: string; duration_time?: string }[];
  format: { duration?: string };
}

async function runProbe(
  path: string,
  options: string,
  cancelSignal?: AbortSignal,
): Promise<ProbeOutput> {
  const { stdout } = await lowerPriority(
    runProgram({
      cancelSignal,
    })`ffprobe ${INPUT_OPTIONS} ${options.split(' ')} -of json ${path}`,
  ).catch(rethrowProcessError);
  return JSON.parse(stdout);
}

/** For a file written as a stream, whose header has no duration. Reads only far enough to see that it is too long. */
async function measureDuration(
  path: string,
  signal?: AbortSignal,
): Promise<number> {
  const { packets } = await runProbe(
    path,
    `-select_streams V:0 -show_entries packet=pts_time,duration_time -read_intervals %+${2 * MAX_CLIP_SECONDS}`,
    signal,
  );
  const lastPacket = packets.at(-1);
  return (
    Number(lastPacket?.pts_time) +
    Number(lastPacket?.duration_time ?? 0) -
    Number(packets.at(0)?.pts_time)
  );
}

export async function probeClip(
  path: string,
  signal?: AbortSignal,
): Promise<ClipProperties> {
  const { streams, format } = await runProbe(
    path,
    '-show_entries stream=index,codec_type,codec_name,width,height,color_space,color_transfer,sample_fmt:stream_disposition=attached_pic:format=duration',
    signal,
  );
  const stream = streams.find(
    ({ codec_type, disposition }) =>
      codec_type === 'video' && !disposition.attached_pic,
  );
  if (!stream?.width || stream.width * stream.height > MAX_INPUT_PIXELS) {
    throw new UnreadableClipError();
  }
  const durationSeconds =
    Number(format.duration) || (await measureDuration(path, signal));
  if (!(durationSeconds > 0)) {
    throw new UnreadableClipError();
  }
  return {
    width: stream.width,
    height: stream.height,
    durationSeconds,
    audioIndex: streams.find(({ sample_fmt }) => sample_fmt)?.index,
    codecName: stream.codec_name,
    colorMatrix: stream.color_space,
    colorTransfer: stream.color_transfer,
  };
}
