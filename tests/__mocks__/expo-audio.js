export const audioPlayer = { play: jest.fn(), seekTo: jest.fn() };

export function createAudioPlayer() {
  return audioPlayer;
}
