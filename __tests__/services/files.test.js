import {loadFiles} from './fakeFileModules';

const LIMIT = {maxBytes: 20};
const BACKUP = {name: 'Oven.json', mimeType: 'application/json', text: '{}'};

function failure(code) {
  return {name: 'Failure', code};
}

describe.each(['android', 'ios'])('picking a file on %s', platform => {
  test('gives its name and its text, read as UTF-8', async () => {
    const {files} = loadFiles(platform, {name: 'a.bin', content: 'più °C 🔥'});

    expect(await files.pickText(LIMIT)).toEqual({
      name: 'a.bin',
      text: 'più °C 🔥',
    });
  });

  test('gives an empty name when the picker knows none', async () => {
    const {files} = loadFiles(platform, {name: null});

    expect(await files.pickText(LIMIT)).toEqual({name: '', text: '{}'});
  });

  test('gives null when the user cancels', async () => {
    const {files, picker} = loadFiles(platform);
    picker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await files.pickText(LIMIT)).toBeNull();
  });

  test('keeps the picked name out of the path of the copy', async () => {
    const {files, fileSystem} = loadFiles(platform, {name: '../x'});

    await files.pickText(LIMIT);

    expect(fileSystem.readFile).toHaveBeenCalledWith(
      '/app data/cache/5f1c/picked.txt',
    );
  });

  test('accepts a file of exactly the limit', async () => {
    const {files} = loadFiles(platform, {content: 'x'.repeat(20), size: 20});

    expect((await files.pickText(LIMIT)).text).toHaveLength(20);
  });

  test('refuses a file over the limit before copying it', async () => {
    const {files, picker} = loadFiles(platform, {size: 21});

    await expect(files.pickText(LIMIT)).rejects.toMatchObject(
      failure('fileTooLarge'),
    );
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('refuses a large file of unknown size before reading it', async () => {
    const {files, fileSystem} = loadFiles(platform, {
      content: 'x'.repeat(21),
      size: null,
    });

    await expect(files.pickText(LIMIT)).rejects.toMatchObject(
      failure('fileTooLarge'),
    );
    expect(fileSystem.readFile).not.toHaveBeenCalled();
  });

  test('reports a picker that fails', async () => {
    const {files, picker} = loadFiles(platform);
    picker.pick.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

    await expect(files.pickText(LIMIT)).rejects.toMatchObject(
      failure('fileUnreadable'),
    );
  });

  test('reports a cloud file that cannot be copied', async () => {
    const {files, picker} = loadFiles(platform);
    picker.keepLocalCopy.mockResolvedValue([
      {status: 'error', copyError: 'offline'},
    ]);

    await expect(files.pickText(LIMIT)).rejects.toMatchObject(
      failure('fileUnreadable'),
    );
  });

  test('reports bytes that are not UTF-8', async () => {
    const {files} = loadFiles(platform, {content: [0xff, 0xd8, 0xff]});

    await expect(files.pickText(LIMIT)).rejects.toMatchObject(
      failure('fileUnreadable'),
    );
  });

  test.each([
    ['read', '{}'],
    ['too large', 'x'.repeat(21)],
    ['unreadable', [0xff]],
  ])('leaves no copy of a file that was %s', async (_, content) => {
    const {files, disk} = loadFiles(platform, {content});

    await Promise.allSettled([files.pickText(LIMIT)]);

    expect([...disk.keys()]).toEqual([]);
  });

  test('gives the text even if the copy cannot be removed', async () => {
    const {files, fileSystem} = loadFiles(platform);
    fileSystem.unlink.mockRejectedValue(new Error('busy'));

    expect(await files.pickText(LIMIT)).toMatchObject({text: '{}'});
  });
});

describe.each(['android', 'ios'])('sharing a file on %s', platform => {
  test.each([
    'Forno 2 più caldo 🔥.json',
    'Line #3.json',
    'Power 100%.json',
    'Mix%20A.json',
  ])('hands the receiver "%s"', async name => {
    const {files, received} = loadFiles(platform);

    await files.share({...BACKUP, name});

    expect(received).toEqual([
      {name, type: 'application/json', bytes: Buffer.from('{}')},
    ]);
  });

  test('writes UTF-8 and keeps a byte-order mark', async () => {
    const {files, received} = loadFiles(platform);

    await files.share({name: 'a.csv', mimeType: 'text/csv', text: '\uFEFF°C'});

    expect([...received[0].bytes]).toEqual([
      0xef, 0xbb, 0xbf, 0xc2, 0xb0, 0x43,
    ]);
  });

  test('sends the new text when a name is shared again', async () => {
    const {files, received} = loadFiles(platform);
    await files.share({...BACKUP, text: 'first'});

    await files.share({...BACKUP, text: 'second'});

    expect(received[1].bytes.toString()).toBe('second');
  });

  test('keeps only the latest file in the cache', async () => {
    const {files, disk} = loadFiles(platform);
    await files.share({...BACKUP, name: 'first.json'});

    await files.share({...BACKUP, name: 'second.json'});

    expect([...disk.keys()]).toEqual([
      '/app data/cache/outgoing',
      '/app data/cache/outgoing/second.json',
    ]);
  });

  test('does nothing when the user cancels', async () => {
    const {files, shareSheet} = loadFiles(platform);
    shareSheet.open.mockResolvedValue({success: false, message: 'CANCELED'});

    await expect(files.share(BACKUP)).resolves.toBeUndefined();
  });

  test('reports a file that cannot be written', async () => {
    const {files, fileSystem} = loadFiles(platform);
    fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(files.share(BACKUP)).rejects.toMatchObject(
      failure('shareFailed'),
    );
  });

  test('reports a share sheet that fails', async () => {
    const {files, shareSheet} = loadFiles(platform);
    shareSheet.open.mockRejectedValue(new Error('not_available'));

    await expect(files.share(BACKUP)).rejects.toMatchObject(
      failure('shareFailed'),
    );
  });
});
