import { parsePostLink } from './parsePostLink.ts';

it.each([
  ['https://youtube.com/shorts/AbC', 'https://youtube.com/shorts/AbC'],
  ['  YouTu.be/AbC\r\n', 'https://youtu.be/AbC'],
  ['Watch this HTTP://www.youtube.com/shorts/AbC?si=1 now', 'https://www.youtube.com/shorts/AbC?si=1'],
  ['  ', null],
])('reads %j as %j', (text, permalink) => {
  expect(parsePostLink('youtube', text)).toEqual({ status: 'valid', permalink });
});

it.each(['tiktok.com/@maya/video/1', 'notyoutube.com/AbC', 'https://youtube.com@example.com/AbC', 'youtube.com'])(
  'refuses %j',
  (text) => {
    expect(parsePostLink('youtube', text)).toEqual({
      status: 'invalid',
      message: 'That isn’t a link to a post on YouTube.',
    });
  },
);
