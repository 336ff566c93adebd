import * as fc from 'fast-check';

import { parsePairingLink, parseTypedAddress } from '@/api/link/address';
import { parseMessage } from '@/api/link/plugin-socket';
import { POSITION_SCALE_RANGE } from '@/constants/limits';
import { parseDecimal } from '@/utils/numbers';

const KEY = '0123456789abcdef'.repeat(2);
const LINK = `dollyhand://pair?host=192.168.1.5&host=fd00%3A%3A2&port=8766&key=${KEY}&id=desk&name=Zo%C3%AB%20%26%20co`;

describe('typed addresses', () => {
  test.each([
    [' 192.168.1.5 ', '192.168.1.5', 8765],
    ['192.168.1.5:9000', '192.168.1.5', 9000],
    ['192.168.1.5 : 9000', '192.168.1.5', 9000],
    ['192.168.1.5:80', '192.168.1.5', 80],
    ['WS://Studio-PC.local:8765/', 'studio-pc.local', 8765],
    ['[fe80::1]:8765', '[fe80::1]', 8765],
    ['fe80::1', '[fe80::1]', 8765],
    ['192,168,1,5', '192.168.1.5', 8765],
    ['192.168.001.010', '192.168.1.10', 8765],
    ['１９２．１６８．１．５', '192.168.1.5', 8765],
    [` ${LINK}\n`, '192.168.1.5', 8766],
  ])('%j is %s, port %d', (text, address, port) => {
    expect(parseTypedAddress(text, '')).toMatchObject({
      target: { addresses: expect.arrayContaining([address]), port },
    });
  });

  test.each(['0', '70000', '87.5', 'abc'])(
    'port %s is named in the error, beside the field that has it',
    (port) => {
      const error = expect.stringContaining(`Port ${port} `);

      expect(parseTypedAddress('studio', port)).toEqual({ field: 'port', error });
      expect(parseTypedAddress(`studio:${port}`, '8765')).toEqual({ field: 'address', error });
    },
  );

  test.each([
    '',
    '192.168.1',
    '192.168.1.300',
    'my computer',
    'studio..local',
    'a{b',
    'dollyhand://pair?host=a',
  ])('%j is refused', (text) => {
    expect(parseTypedAddress(text, '8765')).toMatchObject({ field: 'address' });
  });

  test('any text gives an error or a usable socket URL', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.webAuthority({ withPort: true })),
        (text) => {
          const result = parseTypedAddress(text, '');
          expect(
            'error' in result || URL.canParse(`ws://${result.target.addresses[0]}:${result.target.port}`),
          ).toBe(true);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('pairing links', () => {
  test('every field is read', () => {
    expect(parsePairingLink(LINK)).toEqual({
      addresses: ['192.168.1.5', '[fd00::2]'],
      port: 8766,
      key: KEY,
      desktopId: 'desk',
      name: 'Zoë & co',
    });
  });

  test.each([LINK.replace('dollyhand:', 'https:'), LINK.replace(KEY, 'abc'), 'WIFI:S:Studio;T:WPA;;'])(
    '%s is refused',
    (text) => {
      expect(parsePairingLink(text)).toBeNull();
    },
  );
});

describe('messages', () => {
  test('unknown fields are ignored', () => {
    expect(parseMessage('{"type": "heartbeat", "t": 1, "fromTheFuture": true}')).toEqual({
      type: 'heartbeat',
      t: 1,
    });
  });

  test.each([
    ['malformed JSON', '{"type": '],
    ['an unknown type', '{"type": "teleport"}'],
    ['a wrong type', '{"type": "heartbeat", "t": "now"}'],
    ['NaN', '{"type": "heartbeat", "t": NaN}'],
    ['a huge number', '{"type": "origin", "epoch": 1, "pos": [1e999, 0, 0], "quat": [0, 0, 0, 1]}'],
    ['a zero quaternion', '{"type": "origin", "epoch": 1, "pos": [0, 0, 0], "quat": [0, 0, 0, 0]}'],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('%s is refused', (_, text) => {
    expect(parseMessage(text)).toBeNull();
  });

  test('an origin that is accepted has only finite numbers', () => {
    const numbers = fc.oneof(fc.array(fc.double(), { minLength: 3, maxLength: 4 }), fc.jsonValue());
    fc.assert(
      fc.property(numbers, numbers, (pos, quat) => {
        const message = parseMessage(JSON.stringify({ type: 'origin', epoch: 1, pos, quat }));
        expect(message?.type !== 'origin' || [...message.pos, ...message.quat].every(Number.isFinite)).toBe(
          true,
        );
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('decimals', () => {
  test.each([
    ['0,5', 0.5],
    ['0.5', 0.5],
    [',5', 0.5],
    [' 10 ', 10],
    ['0,125', 0.125],
  ])('%j is %d', (text, value) => {
    expect(parseDecimal(text, POSITION_SCALE_RANGE)).toEqual({ value });
  });

  test.each(['', '0', '1001', '-1', '0x10', '1.2.3'])('%j is refused with the range', (text) => {
    expect(parseDecimal(text, POSITION_SCALE_RANGE)).toEqual({ error: 'Enter a number from 0.01 to 1000.' });
  });

  test('a comma that may separate thousands is not guessed at', () => {
    expect(parseDecimal('1,000', POSITION_SCALE_RANGE)).toEqual({
      error: 'Type 1000 or 1, whichever you mean.',
    });
  });
});
