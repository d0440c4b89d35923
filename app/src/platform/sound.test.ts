import {waitFor} from '@testing-library/react-native';
import {audio, player} from '../../test/phone';
import {loadSound} from './sound';

test("a sound plays beside other apps' sound, and again after a call refused it", async () => {
  const play = loadSound(1);
  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({interruptionMode: 'mixWithOthers', playsInSilentMode: true});
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  play();
  play();
  await waitFor(() => expect(player.play.mock.results.map(result => result.type)).toEqual(['throw', 'return']));
});
