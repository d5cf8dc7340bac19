import { selectVideoEngine } from './selectVideoEngine';

describe('on Android', () => {
  const platform = 'android';

  it('selects the system engine by default', () => {
    expect(selectVideoEngine({ platform, setting: 'automatic' })).toBe('system');
  });

  it('selects the engine remembered for the server', () => {
    expect(selectVideoEngine({ platform, setting: 'automatic', fallbackEngineId: 'vlc' })).toBe(
      'vlc',
    );
  });

  it('prefers the setting to the remembered engine', () => {
    expect(selectVideoEngine({ platform, setting: 'system', fallbackEngineId: 'vlc' })).toBe(
      'system',
    );
  });
});

describe('on iOS', () => {
  const platform = 'ios';

  it.each([undefined, 'ts', 'mkv'])(
    'selects libVLC for file extension %s even when the setting is system',
    fileExtension => {
      expect(selectVideoEngine({ platform, fileExtension, setting: 'system' })).toBe('vlc');
    },
  );

  it('selects the system engine for an MP4 recording', () => {
    expect(selectVideoEngine({ platform, fileExtension: 'mp4', setting: 'automatic' })).toBe(
      'system',
    );
  });

  it('selects libVLC for an MP4 recording when the setting is vlc', () => {
    expect(selectVideoEngine({ platform, fileExtension: 'mp4', setting: 'vlc' })).toBe('vlc');
  });
});
