export const player = {seekTo: async () => {}, play: jest.fn()};

export const audio = {createAudioPlayer: () => player, setAudioModeAsync: jest.fn(async () => {})};
