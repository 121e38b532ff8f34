import { readFileSync } from 'node:fs';
import { SAMPLE_RATE } from '@mynah/core/audio/loudness';
import { SoundBankLoader, SpessaSynthProcessor, type BasicSoundBank } from 'spessasynth_core';
import { sideToMidDb } from '../dsp/measure';
import { excerpt, silence, toSamples, type Stereo } from '../dsp/stereo';
import { packageFile } from './samples';

export const DRUM_BANK = 128;

export type Preset = readonly [bank: number, program: number];

const BLOCK = 128;
const BANK_SELECT = 0;
const DRUM_CHANNEL = 9;
const MONO_DB = -35;
/** The synthesiser visits every voice in every block, sounding or not. */
const MOST_VOICES_IN_A_NOTE = 16;

let generalUser: BasicSoundBank | undefined;
/** Where notes are synthesised, silent between them. Most die early or are mono, and keep only a part of it. */
let space = silence(0);

function createSynth(): SpessaSynthProcessor {
  generalUser ??= SoundBankLoader.fromArrayBuffer(new Uint8Array(readFileSync(packageFile('generaluser'))).buffer);
  const synth = new SpessaSynthProcessor(SAMPLE_RATE, { effectsEnabled: false, eventsEnabled: false });
  synth.soundBankManager.addSoundBank(generalUser, 'GeneralUser');
  synth.setSystemParameter('voiceCap', MOST_VOICES_IN_A_NOTE);
  return synth;
}

/** Synthesises each distinct note once. Music repeats its notes, so most are then a copy. */
export class SoundFont {
  private synth?: SpessaSynthProcessor;
  private readonly notes = new Map<string, { audio: Stereo; seconds: number }>();

  /** A key held down for at least `seconds`, or until it has died away. */
  held(preset: Preset, key: number, velocity: number, seconds: number): Stereo {
    const id = [...preset, key, velocity].join();
    let note = this.notes.get(id);
    if (!note || note.seconds < seconds) {
      note = { audio: this.synthesise(preset, key, velocity, seconds), seconds };
      this.notes.set(id, note);
    }
    return note.audio;
  }

  private synthesise([bank, program]: Preset, key: number, velocity: number, seconds: number): Stereo {
    const synth = (this.synth ??= createSynth());
    const channel = bank === DRUM_BANK ? DRUM_CHANNEL : 0;
    if (bank !== DRUM_BANK) synth.controllerChange(channel, BANK_SELECT, bank);
    synth.programChange(channel, program);
    synth.noteOn(channel, key, velocity);
    const wanted = Math.ceil(toSamples(seconds) / BLOCK) * BLOCK;
    if (space[0].length < wanted) space = silence(wanted);
    let length = 0;
    do {
      synth.process(space[0], space[1], length, BLOCK);
      length += BLOCK;
    } while (length < wanted && synth.voiceCount > 0);
    synth.stopAll(true);
    const isMono = sideToMidDb(excerpt(space, 0, toSamples(0.2))) < MONO_DB;
    const note = excerpt(isMono ? [space[0], space[0]] : space, 0, length);
    for (const channel of space) channel.fill(0, 0, length);
    return note;
  }
}
