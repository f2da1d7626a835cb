import { playFeedback } from '@/services/feedback';

const { audioPlayer } = require('expo-audio');

test('does not throw when the system refuses the audio session', () => {
  audioPlayer.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });

  expect(() => playFeedback('valid')).not.toThrow();
  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});
