export const LONGEST_SOURCE_HOURS = 12;

const WHAT_TO_USE = 'Choose an MP3, M4A or WAV file.';

const MESSAGES = {
  empty_file: 'This file is empty.',
  picture_file: `This file is a picture, not audio. ${WHAT_TO_USE}`,
  playlist_file: `This file is a playlist, which holds no audio itself. ${WHAT_TO_USE}`,
  not_audio: `This file holds no audio. ${WHAT_TO_USE}`,
  unsupported_format: `This file is in a format that Mynah does not accept. ${WHAT_TO_USE}`,
  damaged_audio: 'This file is damaged or unfinished, and none of its audio can be read.',
  audio_too_long: `This audio is over ${LONGEST_SOURCE_HOURS} hours long.`,
} as const;

export type RejectionCode = keyof typeof MESSAGES;

/** The file itself is at fault, so trying again cannot help. */
export class AudioRejection extends Error {
  constructor(
    readonly code: RejectionCode,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[code], options);
  }
}
