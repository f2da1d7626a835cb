export const audioPlayer = { play: jest.fn(), seekTo: jest.fn() };

export async function setAudioModeAsync() {}

export function createAudioPlayer() {
  return audioPlayer;
}
